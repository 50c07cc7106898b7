const Sequencer = require('@jest/test-sequencer').default;

// The acceptance checks run under both presets, so two workers each fill one preset's Babel cache
// instead of both transforming the same files. The others are short files that take long.
const FIRST_DIRECTORIES = ['tests/acceptance', 'tests/browser', 'dev/seed', 'tests/build'];

function getRank({ path }) {
  const index = FIRST_DIRECTORIES.findIndex((directory) => path.includes(`/${directory}/`));
  return index === -1 ? FIRST_DIRECTORIES.length : index;
}

/** Runs FIRST_DIRECTORIES first. Without cached durations, Jest orders the files by size. */
module.exports = class SlowFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => getRank(a) - getRank(b));
  }
};
