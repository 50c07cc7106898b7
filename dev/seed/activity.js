// Users and resources are keys of organisation.js. A time is [days from today, "HH:mm"].

/** [user, resource, start, end, description, status, rejection reason] */
// prettier-ignore
const RESERVATIONS = [
  ['ana', 'boardroom', [-6, '11:00'], [-6, '12:00'], 'Budget review', 'approved'],
  ['ana', 'dacia', [-3, '08:30'], [-3, '16:00'], 'Client visit in Turda', 'approved'],
  ['ioana', 'dacia', [0, '08:00'], [0, '12:30'], 'Samples to the laboratory', 'approved'],
  ['radu', 'boardroom', [0, '10:00'], [0, '11:00'], 'Sprint planning', 'approved'],
  ['ioana', 'boardroom', [0, '16:00'], [0, '17:00'], 'Board call', 'approved'],
  ['stefan', 'meetingRoom', [0, '11:00'], [0, '13:00'], 'Onboarding', 'approved'],
  ['ana', 'phoneBooth', [0, '09:30'], [0, '11:00'], 'Call with the auditors', 'approved'],
  ['radu', 'phoneBooth', [0, '15:00'], [0, '16:30'], null, 'approved'],
  ['ana', 'meetingRoom', [0, '14:00'], [0, '15:30'], 'Pipeline review', 'approved'],
  ['stefan', 'laserCutter', [0, '12:00'], [0, '15:00'], 'Enclosure prototypes', 'approved'],
  ['radu', 'boardroom', [1, '10:00'], [1, '11:00'], 'Release planning', 'approved'],
  ['mihai', 'boardroom', [1, '16:00'], [1, '17:30'], 'Safety briefing', 'approved'],
  ['stefan', 'van', [2, '07:00'], [5, '07:00'], 'Trade fair in Bucharest', 'approved'],
  ['radu', 'dacia', [3, '18:00'], [4, '08:30'], 'Airport run, early flight', 'approved'],
  ['ana', 'meetingRoom', [2, '15:00'], [2, '16:00'], 'Team retrospective', 'cancelled'],
  ['ioana', 'camera', [6, '09:00'], [6, '17:00'], 'Product photos', 'approved'],
  ['ana', 'dacia', [14, '09:00'], [14, '15:00'], 'Supplier audit', 'approved'],
  ['ioana', 'boardroom', [36, '14:00'], [36, '16:00'], 'Quarter review', 'approved'],
  ['ana', 'boardroom', [4, '11:00'], [4, '12:00'], 'Contract signing', 'approved'],
  ['ana', 'meetingRoom', [70, '10:00'], [70, '12:00'], null, 'pending'],
  ['ana', 'projector', [1, '09:15'], [1, '10:00'], 'Demo', 'rejected', 'The lamp is being replaced'],
  ['ana', 'boardroom', [1, '13:00'], [1, '14:30'], 'Supplier interview', 'pending'],
  ['radu', 'dacia', [1, '17:00'], [2, '09:00'], 'Site inspection in Sibiu', 'pending'],
  ['radu', 'projector', [3, '09:00'], [3, '12:00'], 'Client workshop', 'pending'],
  ['ioana', 'boardroom', [1, '14:00'], [1, '15:00'], 'Design review', 'pending'],
];

/** [user, resource, start, end, description, status], on the first workday from that day. */
// prettier-ignore
const WORKDAY_RESERVATIONS = [
  ['stefan', 'studio', [1, '10:00'], [1, '12:00'], 'Podcast, episode 14', 'approved'],
  ['ana', 'studio', [1, '14:00'], [1, '15:30'], 'Voice-over for the product video', 'approved'],
];

/** The descriptions that their owners show to everyone. */
const SHARED_DESCRIPTIONS = [
  'Sprint planning',
  'Onboarding',
  'Safety briefing',
  'Trade fair in Bucharest',
];

/** [user, resource, start, end, description, recurrence] */
// prettier-ignore
const SERIES = [
  ['ana', 'boardroom', [2, '09:00'], [2, '09:45'], 'Weekly sales meeting', { frequency: 'weekly', occurrenceCount: 6 }],
];

/** [resource, start, end, reason] */
const BLACKOUTS = [
  ['dacia', [7, '08:00'], [7, '17:00'], 'Annual service'],
  ['projector', [1, '08:00'], [1, '12:00'], 'Lamp replacement'],
];

/** [user, resource, minutes ago, body] */
// prettier-ignore
const MESSAGES = [
  ['radu', 'boardroom', 2900, 'The HDMI adapter is missing from the table.'],
  ['mihai', 'boardroom', 2860, 'Thanks. There is a new one in the drawer under the screen.'],
  ['mihai', 'dacia', 1500, 'Winter tyres are on. Please plug it in when you bring it back.'],
  ['ioana', 'dacia', 100, 'Where can I pick up the key?'],
  ['ana', 'dacia', 97, 'Key is at reception'],
  ['ioana', 'dacia', 90, 'Got it, thanks. Back by 12:30.'],
];

module.exports = {
  BLACKOUTS,
  MESSAGES,
  RESERVATIONS,
  SERIES,
  SHARED_DESCRIPTIONS,
  WORKDAY_RESERVATIONS,
};
