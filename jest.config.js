function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpPhoneTests.js'],
  };
}

module.exports = {
  // The default leaves one core idle, which halves the throughput of a two-core machine.
  maxWorkers: '100%',
  // The first test of a cold run includes transforming React Native's lazily loaded modules.
  testTimeout: 60_000,
  testSequencer: '<rootDir>/test/helpers/sequencer.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    },
    createPhoneProject('ios', ['acceptance', 'adapters', 'screens']),
    createPhoneProject('android', ['acceptance', 'adapters']),
  ],
};
