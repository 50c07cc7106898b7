/** The first element of every query key. Groups marked "paged" hold `{pages}`. */
export const queryGroups = {
  profile: 'profile',
  resources: 'resources',
  photos: 'photos',
  availability: 'availability',
  freeResources: 'freeResources',
  suggestions: 'suggestions',
  blackouts: 'blackouts',
  reservation: 'reservation',
  series: 'series',
  waitlist: 'waitlist',
  users: 'users',
  unreadCount: 'unreadCount',
  reservations: 'reservations', // paged
  approvals: 'approvals', // paged
  messages: 'messages', // paged
  notifications: 'notifications', // paged
};

/** The groups whose results change when a reservation or a blackout changes. */
export const scheduleGroups = [
  queryGroups.availability,
  queryGroups.freeResources,
  queryGroups.suggestions,
  queryGroups.reservation,
  queryGroups.series,
  queryGroups.reservations,
  queryGroups.approvals,
  queryGroups.waitlist,
];
