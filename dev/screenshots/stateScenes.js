// The states that every loading screen has, for each of those screens.
const {
  openOwnList,
  preventMarkingRead,
  RESERVATION_PATH,
  respondWithFailure,
  SERIES_PATH,
} = require('./steps');

const EMPTY_PAGE = { items: [], nextCursor: null, unreadCount: 0, waitingCount: 0 };

/** Opens the Inbox with no saved list from which a notification's subject could be shown. */
async function prepareInbox(app) {
  await preventMarkingRead(app);
  await app.respondWith('/reservations', 200, EMPTY_PAGE);
  await app.respondWith('/approvals', 200, EMPTY_PAGE);
  await app.restartWithoutCache();
  await app.openTab('Inbox');
  await app.waitForIdle();
}

/** `pathname` is the request that the screen waits for, and `open` reaches the screen. */
const LOADING_SCREENS = {
  resources: { pathname: '/resources', open: (app) => app.openTab('Resources') },
  'resource-detail': {
    pathname: '/reservations',
    open: (app) => app.openItem('Boardroom'),
    canBeEmpty: false,
  },
  'find-resource': {
    pathname: '/resources',
    prepare: (app) => app.page.getByText('Boardroom').waitFor(),
    open: (app) => app.openItem(app.t('search.title')),
  },
  blackouts: {
    pathname: '/resources/2/blackouts',
    prepare: (app) => app.openItem('Dacia Spring'),
    open: (app) => app.pressButton('blackouts.title'),
  },
  thread: {
    pathname: '/messages',
    async prepare(app) {
      await preventMarkingRead(app);
      await app.openItem('Dacia Spring');
    },
    open: (app) => app.pressButton('common.messages'),
  },
  reservations: { pathname: '/reservations', open: (app) => app.openTab('Reservations') },
  'all-mine': {
    pathname: '/reservations',
    open: openOwnList,
  },
  'reservation-detail': {
    pathname: RESERVATION_PATH,
    prepare: prepareInbox,
    open: (app) =>
      app.openItem(app.t('inbox.titles.requested', { count: 1, resourceName: 'Projector' })),
    canBeEmpty: false,
  },
  series: {
    pathname: SERIES_PATH,
    prepare: (app) => app.openTab('Approvals'),
    open: (app) => app.pressButton('approvals.reviewDates'),
    canBeEmpty: false,
  },
  'blackout-affected': {
    pathname: /\/blackouts\/\d+$/,
    async prepare(app) {
      await app.openItem('Dacia Spring');
      await app.pressButton('blackouts.title');
    },
    open: (app) => app.pressButton('blackouts.affectedTitle'),
    canBeEmpty: false,
  },
  approvals: { pathname: '/approvals', open: (app) => app.openTab('Approvals') },
  inbox: { pathname: '/notifications', open: (app) => app.openTab('Inbox') },
};

const FAULTS = {
  loading: (app, pathname) => app.holdResponse(pathname),
  empty: (app, pathname) => app.respondWith(pathname, 200, EMPTY_PAGE),
  error: respondWithFailure,
};

function createScenes([screenName, { pathname, prepare, open, canBeEmpty = true }]) {
  const createScene = (state, run) => ({
    name: `${screenName}-${state}`,
    username: 'mihai.ionescu',
    isBusy: state === 'loading',
    async run(app) {
      await prepare?.(app);
      await run(app);
    },
  });

  const faultScenes = Object.entries(FAULTS)
    .filter(([state]) => state !== 'empty' || canBeEmpty)
    .map(([state, addFault]) =>
      createScene(state, async (app) => {
        await addFault(app, pathname);
        if (!prepare) await app.restartWithoutCache();
        await open(app);
      }),
    );

  return [
    ...faultScenes,
    createScene('offline', async (app) => {
      await open(app);
      await app.waitForIdle();
      await app.goOffline();
    }),
    createScene('offline-nothing-saved', async (app) => {
      await app.dropConnection(pathname);
      if (!prepare) await app.restartWithoutCache();
      await open(app);
      await app.goOffline();
    }),
  ];
}

module.exports = {
  stateScenes: Object.entries(LOADING_SCREENS).flatMap(createScenes),
};
