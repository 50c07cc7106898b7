// Each screen with data, its sheets, and the states that only it has. No scene changes shared data.
const { LONG_RESOURCE_NAME } = require('./addEdgeCases');
const { listScenes } = require('./listScenes');
const {
  createError,
  openOwnList,
  openOwnRow,
  openSeriesReview,
  preventMarkingRead,
  RESERVATION_PATH,
  respondWithFailure,
  submitSignIn,
} = require('./steps');

const openOwnRequest = (app) => openOwnRow(app, /^Boardroom.*13:00/);

async function openThread(app, resourceName = 'Dacia Spring') {
  await preventMarkingRead(app);
  await app.openItem(resourceName);
  await app.pressButton('common.messages');
}

async function openSetting(app, key) {
  await app.openTab('Settings');
  await app.pressButton(key);
}

const signedOutScenes = {
  'sign-in': async (app) => app.pressButton('auth.testConnection'),
  async 'sign-in-errors'(app) {
    await app.fillField('auth.serverAddress', 'http://example.test');
    await app.pressButton('auth.signIn');
  },
  'first-password': (app) => submitSignIn(app, 'new.member'),
};

const memberScenes = {
  async 'form-resource-picker'(app) {
    await app.openTab('Reservations');
    await app.pressButton('common.reserve');
  },
  'form-edit': openOwnRequest,
  async 'form-cancel'(app) {
    await openOwnRequest(app);
    await app.pressButton('form.cancelReservation');
  },
  reservations: (app) => app.openTab('Reservations'),
  async 'reservations-picker'(app) {
    await app.openTab('Reservations');
    await app.pressButton('reservations.picker.label');
  },
  'all-mine': openOwnList,
  'reservation-rejected': (app) => openOwnRow(app, /^Projector/),
  async 'reservation-gone'(app) {
    await app.respondWith(RESERVATION_PATH, 404, createError('not_found'));
    await preventMarkingRead(app);
    await app.openTab('Inbox');
    await app.openItem(app.t('inbox.titles.rejected', { count: 1, resourceName: 'Projector' }));
  },
  thread: (app) => openThread(app),
  async 'thread-send-failed'(app) {
    await openThread(app);
    await app.waitForIdle();
    await app.fillField('messages.label', 'I will charge it tonight.');
    await respondWithFailure(app, '/messages');
    await app.pressButton('messages.send');
  },
  async 'thread-send-unconfirmed'(app) {
    await openThread(app);
    await app.waitForIdle();
    await app.fillField('messages.label', 'I will charge it tonight.');
    await app.dropConnection('/messages');
    await app.pressButton('messages.send');
  },
  async 'thread-delivered-earlier'(app) {
    await openThread(app);
    await app.waitForIdle();
    const fieldErrors = { 'Idempotency-Key': { code: 'idempotency_key_reused', params: {} } };
    await app.respondWith('/messages', 422, { ...createError('validation_failed'), fieldErrors });
    await app.page.route(/\/messages\?/, (route) => route.continue());
    await app.fillField('messages.label', 'Key is at reception, in box 4');
    await app.pressButton('messages.send');
  },
  inbox: (app) => app.openTab('Inbox'),
  settings: (app) => app.openTab('Settings'),
  'settings-reminder': (app) => openSetting(app, 'settings.reminder'),
  'settings-calendar': (app) => openSetting(app, 'settings.calendar'),
  async 'settings-calendar-link'(app) {
    const feedPath = '/calendar/J0hVq7mXc2LrT9wYb4NfKs8uDe1PaZ6g.ics';
    await app.respondWith('/me/calendar-feed', 200, { feedPath });
    let calendarFeedActive = false;
    app.page.on('request', (request) => {
      calendarFeedActive ||= request.url().endsWith('/me/calendar-feed');
    });
    await app.changeResponse('/me', (user) => ({ ...user, calendarFeedActive }));
    await openSetting(app, 'settings.calendar');
    await app.pressButton('settings.calendarCreate');
  },
  'settings-password': (app) => openSetting(app, 'settings.changePassword'),
};

const administratorScenes = {
  approvals: (app) => app.openTab('Approvals'),
  async 'approvals-reject'(app) {
    await app.openTab('Approvals');
    await app.pressButton('approvals.reject', { count: 1 });
  },
  async 'approvals-conflict'(app) {
    await app.respondWith(/\/approve$/, 409, createError('approved_conflict'));
    await app.openTab('Approvals');
    await app.pressButton('approvals.approve', { count: 1 });
  },
  series: openSeriesReview,
  async blackouts(app) {
    await app.openItem('Dacia Spring');
    await app.pressButton('blackouts.title');
  },
  async 'blackout-affected-empty'(app) {
    await administratorScenes.blackouts(app);
    await app.pressButton('blackouts.affectedTitle');
  },
  async 'blackout-form'(app) {
    await administratorScenes.blackouts(app);
    await app.pressButton('blackouts.add');
  },
  async photo(app) {
    await app.openItem('Dacia Spring');
    await app.pressButton('resources.photo.title');
  },
};

const longTextScenes = {
  'long-resources': (app) => app.fillField('resources.search', 'sala'),
  'long-resource-detail': (app) => app.openItem(LONG_RESOURCE_NAME),
  async 'long-crowded-day'(app) {
    await app.openItem(LONG_RESOURCE_NAME);
    await app.waitForIdle();
    await app.page.getByText('13', { exact: true }).first().click();
  },
  async 'long-approvals'(app) {
    await app.openTab('Approvals');
    await app.waitForIdle();
    await app.scrollDown(300);
  },
  'long-inbox': (app) => app.openTab('Inbox'),
  async 'long-reservation'(app) {
    await preventMarkingRead(app, 112);
    await app.openTab('Inbox');
    await app.openItem(LONG_RESOURCE_NAME);
  },
  'long-thread': (app) => openThread(app, LONG_RESOURCE_NAME),
  async 'long-thread-linked-message'(app) {
    await preventMarkingRead(app);
    await app.openTab('Inbox');
    await app.openItem('Seat 96 is confirmed');
    await app.waitForIdle();
  },
  'long-settings': (app) => app.openTab('Settings'),
};

const contentScenes = [
  ...listScenes(undefined, signedOutScenes),
  ...listScenes('ana.pop', memberScenes),
  ...listScenes('mihai.ionescu', administratorScenes),
  ...listScenes('victor.rusu', { 'approvals-unassigned': administratorScenes.approvals }),
  ...listScenes('alexandra.constantinescu', longTextScenes),
];

module.exports = { contentScenes };
