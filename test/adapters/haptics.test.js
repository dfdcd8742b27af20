import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { createHaptics } from '../../src/adapters/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const EXPECTED_CALLS = Platform.select({
  ios: [
    ['playTick', selectionAsync, []],
    ['playFirmTick', impactAsync, ['heavy']],
  ],
  android: [
    ['playTick', performAndroidHapticsAsync, ['clock-tick']],
    ['playFirmTick', performAndroidHapticsAsync, ['long-press']],
  ],
});

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(EXPECTED_CALLS)('%s', (methodName, nativeFunction, expectedArguments) => {
  it("plays the platform's effect once", () => {
    createHaptics()[methodName]();

    expect(nativeFunction.mock.calls).toEqual([expectedArguments]);
  });

  it('attaches a rejection handler and returns without waiting', async () => {
    const pendingEffect = { then: jest.fn() };
    nativeFunction.mockReturnValueOnce(pendingEffect);

    expect(await createHaptics()[methodName]()).toBeUndefined();
    expect(pendingEffect.then).toHaveBeenCalledWith(expect.any(Function), expect.any(Function));
  });
});
