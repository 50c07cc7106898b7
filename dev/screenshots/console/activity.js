module.exports = [
  { name: 'activity', path: 'activity' },
  { name: 'activity-empty', path: 'activity', organisation: 'empty' },
];
