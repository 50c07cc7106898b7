const STAFF = [
  'SamAccountName,GivenName,Surname,EmailAddress,Department,Office',
  'ana.pop,Ana,Pop,ana@example.org,Marketing,2.14',
  'sdumitru,Ștefania,Dumitru,stefania@example.org,Engineering,1.02',
  'imoraru,Ioana,Moraru,ioana@example.org,Finance,3.01',
  'rstoica,Radu,Stoica,radu@example.org,Engineering,1.04',
  'dmatei,Dana,Matei,dana@example.org,Sales,2.10',
];
const RESOURCES = [
  'name,type,description,maxBookingMinutes,admins,location,capacity,openingHours,approval',
  'Boardroom,room,Twelve seats and a screen,180,mihai.ionescu,Head office,14,mon-fri 08:00-18:00,',
  'Projector,equipment,,480,,Head office,,,automatic',
  'Confocal microscope,instrument,Book training first,240,elena.toma,Lab 2,2,mon-fri 08:00-20:00,',
];
const RESERVATIONS = [
  'Room;Booked by;Date;From;To;Title',
  'Boardroom;Ana Pop;25.03.2026;09:00;10:30;Budget',
  'Boardroom;radu.stan;25.03.2026;10:00;11:00;Design review',
  'Attic;ana.pop;26.03.2026;09:00;10:00;',
  'Projector;sorin;02.03.2026;09:00;10:00;Training',
];
const CALENDAR = [
  'BEGIN:VCALENDAR',
  'BEGIN:VEVENT',
  'UID:1',
  'DTSTART;TZID=Europe/Bucharest:20281120T090000',
  'DURATION:PT30M',
  'RRULE:FREQ=WEEKLY',
  'SUMMARY:Stand-up',
  'LOCATION:Head office/Boardroom',
  'ORGANIZER;X-MRBS-USERNAME=ana.pop:mailto:ana@example.org',
  'END:VEVENT',
  'END:VCALENDAR',
];

async function submitForm(page, button) {
  const loaded = page.waitForEvent('load');
  await page.locator(button).click();
  await loaded;
}

async function uploadFile(page, name, lines, encoding = 'utf8') {
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await page.locator('[name=file]').setInputFiles({ name, mimeType: 'text/plain', buffer });
  await submitForm(page, '.button-primary');
}

function createPreviewScene(name, kind, ...file) {
  return { name, path: `import?kind=${kind}`, run: (page) => uploadFile(page, ...file) };
}

async function previewStaff(page, lines) {
  await uploadFile(page, 'staff.csv', lines);
  await page.getByLabel('Department').selectOption('groups');
  await submitForm(page, '[data-import-choices] button');
}

module.exports = [
  { name: 'import-upload', path: 'import' },
  { name: 'import-upload-reservations', path: 'import?kind=reservations' },
  createPreviewScene('import-upload-refused', 'users', 'staff.xlsx', ['PK\x03\x04']),
  { name: 'import-people', path: 'import', run: (page) => previewStaff(page, STAFF) },
  {
    name: 'import-people-error',
    path: 'import',
    run: (page) => previewStaff(page, [...STAFF, 'sdinu,Sorina,Dinu,sorina.example.org,Sales,']),
  },
  createPreviewScene('import-unmatched', 'users', 'staff.csv', ['Cont;Persoană', 'ana;Ana Pop']),
  createPreviewScene('import-encoding', 'users', 'staff.csv', ['username', 'andré'], 'latin1'),
  createPreviewScene('import-no-rows', 'users', 'staff.csv', [STAFF[0]]),
  createPreviewScene('import-resources', 'resources', 'instruments.csv', RESOURCES),
  createPreviewScene('import-reservations-error', 'reservations', 'history.csv', RESERVATIONS),
  createPreviewScene('import-calendar', 'reservations', 'mrbs.ics', CALENDAR),
  {
    name: 'import-progress',
    path: 'import',
    async run(page, server) {
      await uploadFile(page, 'staff.csv', STAFF);
      await server.query("INSERT INTO import_progress SELECT id, 'saving', 3, 5 FROM sessions");
      await page.evaluate(`
        document.querySelector('.import-actions').onsubmit = (event) => event.preventDefault();
      `);
      await page.locator('.import-actions .button-primary').click();
      await page.locator('progress[value]').waitFor();
      await server.query('DELETE FROM import_progress');
    },
  },
  {
    name: 'import-result',
    path: 'import',
    async run(page, server) {
      await uploadFile(page, 'staff.csv', [STAFF[0], ...STAFF.slice(2)]);
      await submitForm(page, '.import-actions button:not([name])');
      const usernames = STAFF.slice(2).map((line) => line.split(',')[0]);
      await server.query('DELETE FROM users WHERE username = ANY($1)', [usernames]);
    },
  },
  { name: 'import-gone', path: 'import/check', organisation: 'empty' },
];
