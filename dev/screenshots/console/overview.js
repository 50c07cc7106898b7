module.exports = [
  { name: 'overview', path: '' },
  { name: 'overview-empty', path: '', organisation: 'empty' },
];
