import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import { ignoreRejection } from '../domain/errors';

// Newer AndroidHaptics constants reject on older phones.
const ANDROID_EFFECTS = {
  playTick: () => performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playFirmTick: () => performAndroidHapticsAsync(AndroidHaptics.Long_Press),
};

const IOS_EFFECTS = {
  playTick: () => selectionAsync(),
  playFirmTick: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

/** A device without haptics may reject, which must not delay or fail the caller. */
export function createHaptics() {
  const effects = Platform.OS === 'android' ? ANDROID_EFFECTS : IOS_EFFECTS;
  return {
    playTick() {
      ignoreRejection(effects.playTick());
    },
    playFirmTick() {
      ignoreRejection(effects.playFirmTick());
    },
  };
}
