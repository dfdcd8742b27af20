import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';

/** A screen stays mounted beneath the next one, so the lock follows focus instead. */
export function KeepAwakeWhileFocused() {
  return useIsFocused() ? <WakeLock /> : null;
}

function WakeLock() {
  // Releasing the lock rejects on Android once the activity has been destroyed.
  useKeepAwake('weaving', { suppressDeactivateWarnings: true });
  return null;
}
