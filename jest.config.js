function createPhoneProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpNativeMocks.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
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
