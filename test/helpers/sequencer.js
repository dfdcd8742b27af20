const { default: Sequencer } = require('@jest/test-sequencer');

function isAcceptanceTest({ path }) {
  return path.endsWith('acceptanceChecks.test.js');
}

/**
 * Starts the acceptance file first. It runs once for each platform, so on a cold cache two workers
 * transform one platform each instead of both transforming iOS.
 */
module.exports = class AcceptanceFirstSequencer extends Sequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => isAcceptanceTest(second) - isAcceptanceTest(first));
  }
};
