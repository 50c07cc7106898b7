// Sign-in, links, Settings and the restart screens.
const { listScenes } = require('./listScenes');
const { createError, submitSignIn } = require('./steps');

const MAIL_OPTIONS = {
  passwordResetEnabled: true,
  directoryEnabled: true,
  helpContact: 'Irina at the front desk',
};
const OTHER_SERVER_LINK =
  'slotline://sign-in?server=https://booking.example.org&username=radu.stan';

const openLink = (app, url) => app.page.evaluate((link) => window.services.links.open(link), url);

async function openPasswordHelp(app, options) {
  if (options) await app.respondWith('/sign-in-options', 200, options);
  await app.fillField('auth.username', 'ana.pop');
  await app.pressButton('auth.forgotPassword');
}

function refuseSignIn(app, params) {
  return app.respondWith('/login', 429, { ...createError('rate_limited'), params });
}

/** Restarts the app with `changes` in the server's answer about the user, and opens Settings. */
async function openSettingsAs(app, changes) {
  await app.changeResponse('/me', (user) => ({ ...user, ...changes }));
  await app.page.reload();
  await app.openTab('Settings');
}

const signedOutScenes = {
  async 'sign-in-queued-saving'(app) {
    await refuseSignIn(app, { reason: 'busy', retryAfterSeconds: 5 });
    await submitSignIn(app, 'ana.pop');
    await app.waitForIdle();
    await app.scrollDown(1000);
  },
  async 'sign-in-throttled'(app) {
    await refuseSignIn(app, { reason: 'too_many_attempts', retryAfterSeconds: 900 });
    await submitSignIn(app, 'ana.pop');
    await app.waitForIdle();
    await app.scrollDown(1000);
  },
  'sign-in-link': (app) => openLink(app, OTHER_SERVER_LINK),
  'sign-in-forgot': (app) => openPasswordHelp(app, MAIL_OPTIONS),
  async 'sign-in-forgot-sent'(app) {
    await app.respondWith('/password-reset', 202, {});
    await openPasswordHelp(app, MAIL_OPTIONS);
    await app.pressButton('auth.reset.send');
  },
  'sign-in-forgot-no-mail': (app) => openPasswordHelp(app),
  async 'sign-in-forgot-error'(app) {
    await app.dropConnection('/sign-in-options');
    await openPasswordHelp(app);
  },
};

const memberScenes = {
  'link-other-server': (app) => openLink(app, OTHER_SERVER_LINK),
  'settings-directory': (app) =>
    openSettingsAs(app, { isDirectoryUser: true, groups: ['Design', 'Laser trained'] }),
  async 'settings-calendar-turned-off'(app) {
    await openSettingsAs(app, { calendarFeedRevokedAt: '2027-01-10T10:00:00Z' });
    await app.pressButton('settings.calendar');
  },
  async 'settings-password-with-calendar'(app) {
    await openSettingsAs(app, { calendarFeedActive: true });
    await app.pressButton('settings.changePassword');
  },
  async 'settings-reminder-android'(app) {
    await app.page.evaluate(() => (window.services.notifications.hasExactAlarmSetting = true));
    await app.openTab('Settings');
    await app.pressButton('settings.reminder');
  },
  async 'restart-error'(app) {
    await app.respondWith('/resources', 200, { items: [null] });
    await app.page.reload();
  },
  async 'restart-time-zone'(app) {
    await app.page.evaluate(() => {
      window.services.locale.getTimeZone = () => 'Europe/Lisbon';
      document.dispatchEvent(new Event('visibilitychange'));
    });
  },
};

const accountScenes = [
  ...listScenes(undefined, signedOutScenes),
  ...listScenes('ana.pop', memberScenes),
];

module.exports = { accountScenes };
