// Resources, Schedule, the reservation form and the waitlist. No scene changes shared data.
const { listScenes } = require('./listScenes');
const { createError, openResource, respondWithFailure } = require('./steps');

const WAITLIST_ENTRIES = [
  ['Boardroom', '2027-01-12T08:00:00Z', '2027-01-12T09:00:00Z'],
  ['Ford Transit Custom delivery van', '2027-01-13T07:00:00Z', '2027-01-14T15:00:00Z'],
].map(([resourceName, start, end], index) => ({
  id: index,
  resourceId: 1,
  resourceName,
  start,
  end,
}));
// Ana's request, as a Save whose response was lost has stored it.
const SAVED_REQUEST = {
  id: 9000,
  resourceId: 1,
  resourceName: 'Boardroom',
  userId: 1,
  status: 'pending',
  version: 1,
  start: '2027-01-11T12:00:00Z',
  end: '2027-01-11T13:00:00Z',
};

async function openForm(app, name = 'Boardroom', actionKey = 'common.reserve') {
  await openResource(app, name);
  await app.waitForIdle();
  await app.pressButton(actionKey);
}

async function openTakenTime(app) {
  await openForm(app);
  await app.setPickerValue('time.start', '10:30');
}

async function openRepeatSheet(app, frequency = 'weekly') {
  await openForm(app);
  await app.setPickerValue('time.date', '2027-01-12');
  await app.setPickerValue('time.start', '10:30');
  await app.pressButton('form.repeat');
  await app.selectRadio(`form.frequency.${frequency}`);
}

async function openPreview(app) {
  await openRepeatSheet(app);
  await app.pressButton('common.done');
  await app.pressButton('form.previewDates');
}

const openSchedule = (app) => app.selectRadio('resources.views.schedule');

async function openNextWeek(app) {
  await openSchedule(app);
  await app.pressButton('resources.nextWeek');
}

async function openOwnerSheet(app) {
  await openForm(app);
  await app.pressButton('form.owner.label');
}

/** Restarts the app with two entries on the waitlist, and opens it. */
async function openWaitlist(app) {
  await app.respondWith('/waitlist', 200, { items: WAITLIST_ENTRIES, nextCursor: null });
  await app.restartWithoutCache();
  await app.pressButton('waitlist.title');
}

/** Opens the form of the Reservations tab before the resources have loaded. */
async function openFormWithoutResources(app) {
  await app.restartWithoutCache();
  await app.openTab('Reservations');
  await app.pressButton('common.reserve');
}

/** A scene in which the request to `pathname` fails with a 500 while `open` runs. */
const failRequest = (pathname, open) => async (app) => {
  await app.waitForIdle();
  await respondWithFailure(app, pathname);
  await open(app);
};

/** A scene in which the request to `pathname` gets no answer while `open` runs. */
const holdRequest = (pathname, open) => async (app) => {
  await app.waitForIdle();
  await app.holdResponse(pathname);
  await open(app);
};

/** A scene that goes offline once `open` has loaded its screen. */
const goOfflineAfter = (open) => async (app) => {
  await open(app);
  await app.waitForIdle();
  await app.goOffline();
};

const memberScenes = {
  resources: async () => {},
  async 'resources-cards'(app) {
    await app.waitForIdle();
    await app.scrollDown(560);
  },
  'resources-no-match': (app) => app.fillField('resources.search', 'helicopter'),
  'resources-location': (app) => app.pressButton('resources.location'),
  async 'resources-waitlist'(app) {
    await openWaitlist(app);
    await app.pressButton('common.back');
  },
  'resource-detail': (app) => openResource(app, 'Boardroom'),
  'resource-detail-rules': (app) => openResource(app, 'Recording studio'),
  'resource-detail-check-in': (app) => openResource(app, 'Phone booth'),
  'resource-detail-restricted': (app) => openResource(app, 'Laser cutter'),
  'find-resource': (app) => app.pressButton('search.title'),

  schedule: openSchedule,
  async 'schedule-tomorrow'(app) {
    await openSchedule(app);
    await app.page.getByText('12', { exact: true }).first().click();
    await app.waitForIdle();
    await app.scrollDown(260);
  },
  async 'schedule-no-match'(app) {
    await openSchedule(app);
    await app.pressButton('resources.capacity');
    await app.selectRadio('resources.minCapacity', { count: 12 });
    await app.page.getByRole('radio', { name: 'Vehicle' }).click();
  },
  'schedule-loading': holdRequest('/availability', openNextWeek),
  'schedule-error': failRequest('/availability', openNextWeek),
  'schedule-offline': goOfflineAfter(openSchedule),
  async 'schedule-offline-nothing-saved'(app) {
    await goOfflineAfter(openSchedule)(app);
    await app.pressButton('resources.nextWeek');
  },

  form: (app) => openForm(app),
  'form-instant': (app) => openForm(app, 'Phone booth', 'form.book'),
  'form-quota': (app) => openForm(app, 'Recording studio'),
  'form-taken': openTakenTime,
  async 'form-overlap'(app) {
    await openTakenTime(app);
    await app.pressButton('common.save');
  },
  async 'form-waitlist-joined'(app) {
    await openTakenTime(app);
    await app.respondWith('/waitlist', 201, WAITLIST_ENTRIES[0]);
    await app.pressButton('waitlist.join');
  },
  async 'form-multi-day-suggestions'(app) {
    await openForm(app, 'Ford Transit Custom delivery van');
    await app.setPickerValue('time.date', '2027-01-13');
    await app.setPickerValue('time.endDate', '2027-01-14');
    await app.waitForIdle();
    await app.scrollDown(150);
  },
  async 'form-description'(app) {
    await openForm(app);
    await app.fillField('form.description', 'Quarter review');
    await app.scrollDown(800);
  },
  'form-loading': holdRequest('/resources', openFormWithoutResources),
  'form-error': failRequest('/resources', openFormWithoutResources),
  'form-offline': goOfflineAfter(openForm),
  async 'form-saving'(app) {
    await openForm(app);
    await app.holdResponse('/reservations');
    await app.pressButton('common.save');
  },
  async 'form-earlier-attempt'(app) {
    await openForm(app);
    const params = { reservationId: SAVED_REQUEST.id };
    await app.respondWith(`/reservations/${SAVED_REQUEST.id}`, 200, SAVED_REQUEST);
    await app.respondWith('/reservations', 422, {
      ...createError('validation_failed'),
      fieldErrors: { idempotencyKey: { code: 'idempotency_key_reused', params } },
    });
    await app.pressButton('common.save');
  },
  async 'form-discard'(app) {
    await openForm(app);
    await app.fillField('form.description', 'Quarter review');
    await app.pressButton('common.back');
  },
  'form-repeat': (app) => openRepeatSheet(app),
  async 'form-repeat-monthly'(app) {
    await openRepeatSheet(app, 'monthly');
    await app.selectRadio('form.untilDateMode');
  },
  'form-series-preview': openPreview,
  async 'form-series-date-taken'(app) {
    await openPreview(app);
    const takenDate = { start: '2027-01-26T08:30:00Z', end: '2027-01-26T09:30:00Z' };
    await app.respondWith('/reservations/series', 201, {
      items: [SAVED_REQUEST, { ...SAVED_REQUEST, id: SAVED_REQUEST.id + 1 }],
      skippedOccurrences: [{ ...takenDate, error: { code: 'overlaps_approved' } }],
    });
    await app.pressButton('form.skipAndRequestDates', { count: 3, skippedCount: 1 });
  },

  waitlist: openWaitlist,
  'waitlist-offline': goOfflineAfter(openWaitlist),
  async 'waitlist-removal-error'(app) {
    await openWaitlist(app);
    await respondWithFailure(app, /^\/waitlist\/\d+$/);
    await app.openItem(/\sBoardroom,/);
  },
  async 'waitlist-empty'(app) {
    await openWaitlist(app);
    await app.respondWith(/^\/waitlist\/\d+$/, 204);
    for (const { resourceName } of WAITLIST_ENTRIES) {
      await app.openItem(new RegExp(`\\s${resourceName},`));
    }
  },
};

const administratorScenes = {
  'resources-administrator': async () => {},
  'form-owner': openOwnerSheet,
  'form-owner-loading': holdRequest('/users', openOwnerSheet),
  'form-owner-error': failRequest('/users', openOwnerSheet),
  async 'form-owner-no-match'(app) {
    await openOwnerSheet(app);
    await app.fillField('form.owner.search', 'zz');
  },
  async 'form-owner-chosen'(app) {
    await openOwnerSheet(app);
    await app.page.getByRole('radio', { name: 'Ioana Marin' }).click();
  },
};

const browseScenes = [
  ...listScenes('ana.pop', memberScenes),
  ...listScenes('mihai.ionescu', administratorScenes),
];

module.exports = { browseScenes };
