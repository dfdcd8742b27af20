jest.mock('@gorhom/bottom-sheet', () => require('../fakes/bottomSheet'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-keep-awake', () => require('../fakes/expo/keepAwake'));

// These two take a third of the cold transform time, and only the Photo Viewer's tests render them.
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('react-native-zoom-toolkit', () => ({ Gallery: () => null }));

// React captures a stack for each element in development. Jest's limit of 100 frames makes it slow.
Error.stackTraceLimit = 10;
