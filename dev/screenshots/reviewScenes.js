// Reviews, closures and the actions on a reservation, on the data of addReviewCases.js.
// No scene changes shared data.
const { listScenes } = require('./listScenes');
const {
  createError,
  openOwnList,
  openOwnRow,
  openResource,
  openSeriesReview,
  RESERVATION_PATH,
  respondWithFailure,
  SERIES_PATH,
} = require('./steps');

const EXTENSIONS_PATH = /\/extensions$/;

const openClosed = (app) => openOwnRow(app, /^Podcast studio.*14:00.*16:00/);
const openRunning = (app) => openOwnRow(app, /^Podcast studio.*09:41/);
const openRecurring = (app) => openOwnRow(app, /^Focus room, One-to-one/);

const isRunning = ({ resourceName, start }) =>
  resourceName === 'Podcast studio' && start === '2027-01-11T07:41:00Z';
const createExtension = (row) => ({
  ...row,
  id: 9000,
  start: row.end,
  end: '2027-01-11T09:00:00Z',
});

async function openExtension(app) {
  await openRunning(app);
  await app.pressButton('actions.extend');
}

const memberScenes = {
  'review-own-list': openOwnList,
  'review-inbox': (app) => app.openTab('Inbox'),
  'reservation-closed': openClosed,
  async 'reservation-resource-inactive'(app) {
    await app.changeResponse(RESERVATION_PATH, (row) => ({
      ...row,
      closure: { cause: 'inactive', reason: null, start: null, end: null },
    }));
    await openClosed(app);
  },
  'reservation-check-in': (app) => openOwnRow(app, /^Focus room, Writing/),
  'reservation-in-progress': openRunning,
  'reservation-released': (app) => openOwnRow(app, /^Focus room.*15:00/),
  async 'reservation-no-show'(app) {
    await app.changeResponse(RESERVATION_PATH, (row) => ({
      ...row,
      status: 'cancelled',
      checkInDeadline: null,
      history: [...row.history, { ...row.history.at(-1), type: 'no_show' }],
    }));
    await openOwnRow(app, /^Focus room, Writing/);
  },
  async 'reservation-end-now'(app) {
    await openRunning(app);
    await app.pressButton('actions.endNow');
  },
  async 'reservation-end-now-extended'(app) {
    await app.changeResponse('/reservations', (page) => ({
      ...page,
      items: page.items.flatMap((row) => (isRunning(row) ? [row, createExtension(row)] : [row])),
    }));
    await app.restartWithoutCache();
    await openRunning(app);
    await app.pressButton('actions.endNow');
  },
  async 'reservation-release-series'(app) {
    await openRecurring(app);
    await app.pressButton('actions.release');
    await app.selectRadio('actions.releaseSheet.laterDates', { count: 4 });
  },
  async 'reservation-release-failed'(app) {
    await respondWithFailure(app, /\/release$/);
    await openClosed(app);
    await app.pressButton('actions.release');
    await app.pressButton('actions.releaseSheet.confirm', { count: 1 });
  },
  'reservation-extend': openExtension,
  async 'reservation-extend-loading'(app) {
    await app.holdResponse(EXTENSIONS_PATH);
    await openExtension(app);
  },
  async 'reservation-extend-empty'(app) {
    await app.respondWith(EXTENSIONS_PATH, 200, { items: [] });
    await openExtension(app);
  },
  async 'reservation-extend-error'(app) {
    await respondWithFailure(app, EXTENSIONS_PATH);
    await openExtension(app);
  },
  async 'series-approved'(app) {
    await openRecurring(app);
    await app.pressButton('series.title');
  },
};

async function openBlackouts(app) {
  await openResource(app, 'Podcast studio');
  await app.pressButton('blackouts.title');
}

async function openAffected(app) {
  await openBlackouts(app);
  await app.pressButton('blackouts.affectedTitle');
}

async function openCompetingRequest(app) {
  await app.openTab('Approvals');
  await app.openItem('Voice-over');
  await app.waitForIdle();
}

const administratorScenes = {
  'approvals-changed-dates': (app) => app.openTab('Approvals'),
  async 'approvals-past'(app) {
    await app.openTab('Approvals');
    await app.pressButton('approvals.past.action');
  },
  'approvals-detail': openCompetingRequest,
  async 'approvals-competing'(app) {
    let queue;
    await app.changeResponse('/approvals', (page) => (queue = page));
    await app.restartWithoutCache();
    await openCompetingRequest(app);
    const { items } = queue;
    const [request, ...competingRequests] = items.filter((row) => row.overlappingPendingCount > 0);
    await app.respondWith(/\/approve$/, 200, { ...request, status: 'approved', competingRequests });
    await app.pressButton('approvals.approve', { count: 1 });
  },
  async 'approvals-reject-edited'(app) {
    await openCompetingRequest(app);
    await app.respondWith(/\/reject$/, 409, createError('version_mismatch'));
    await app.changeResponse(RESERVATION_PATH, (row) => ({
      ...row,
      version: row.version + 1,
      end: '2027-01-13T16:00:00Z',
    }));
    await app.pressButton('approvals.reject', { count: 1 });
    await app.fillField('approvals.rejectSheet.reason', 'Too short for a recording');
    await app.pressButton('approvals.rejectSheet.confirm', { count: 1 });
  },
  'series-changed-dates': openSeriesReview,
  async 'series-edited'(app) {
    await openSeriesReview(app);
    await app.waitForIdle();
    const editRequest = (row) => ({ ...row, version: row.version + 1, description: 'Live show' });
    await app.changeResponse(SERIES_PATH, (series) => ({
      ...series,
      items: series.items.with(-1, editRequest(series.items.at(-1))),
    }));
    // The app reloads the open screen when its connection returns.
    await app.goOffline();
    await app.waitForIdle();
    await app.goOnline();
    await app.page.getByText(app.t('approvals.rejectSheet.edited')).waitFor();
  },
  async 'schedule-overlapping-requests'(app) {
    await app.selectRadio('resources.views.schedule');
    await app.page.getByText('13', { exact: true }).first().click();
    await app.waitForIdle();
    await app.page
      .getByText('Podcast studio')
      .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  },
  'blackout-affected': openAffected,
  async 'blackout-affected-unlisted'(app) {
    await app.changeResponse(/\/blackouts\/\d+$/, (body) => ({ ...body, affectedCount: 41 }));
    await openAffected(app);
  },
  async 'blackout-release'(app) {
    await openAffected(app);
    await app.openItem(/^Sorin/);
    await app.pressButton('actions.release');
  },
  async 'blackout-whole-days'(app) {
    await openBlackouts(app);
    await app.pressButton('blackouts.add');
    await app.setPickerValue('time.endDate', '2027-01-13');
    await app.pressButton('blackouts.wholeDay');
  },
};

const reviewScenes = [
  ...listScenes('sorin.lazar', memberScenes),
  ...listScenes('irina.voicu', administratorScenes),
];

module.exports = { reviewScenes };
