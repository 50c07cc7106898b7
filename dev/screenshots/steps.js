// Steps and responses that the scenes of several files use.
const { DEFAULT_PASSWORD } = require('../server/createFactories');

const RESERVATION_PATH = /^\/reservations\/\d+$/;
const SERIES_PATH = /^\/reservations\/series\/\d+$/;

const createError = (code) => ({ code, message: code, params: {}, fieldErrors: {} });

/** Answers each request to `pathname` with a 500. */
const respondWithFailure = (app, pathname) =>
  app.respondWith(pathname, 500, createError('internal_error'));

/** Keeps the scene from marking notifications as read, which later scenes would show. */
const preventMarkingRead = (app, unreadCount = 0) =>
  app.respondWith('/notifications/read', 200, { unreadCount });

async function submitSignIn(app, username) {
  await app.fillField('auth.username', username);
  await app.page.getByLabel(app.t('auth.password'), { exact: true }).fill(DEFAULT_PASSWORD);
  await app.pressButton('auth.signIn');
}

async function openResource(app, name) {
  await app.fillField('resources.search', name);
  await app.openItem(new RegExp(`^${name}$`));
}

async function openOwnList(app) {
  await app.openTab('Reservations');
  await app.pressButton('reservations.allMine.link');
}

async function openOwnRow(app, rowName) {
  await openOwnList(app);
  await app.openItem(rowName);
}

async function openSeriesReview(app) {
  await app.openTab('Approvals');
  await app.pressButton('approvals.reviewDates');
}

module.exports = {
  createError,
  openOwnList,
  openOwnRow,
  openResource,
  openSeriesReview,
  preventMarkingRead,
  RESERVATION_PATH,
  respondWithFailure,
  SERIES_PATH,
  submitSignIn,
};
