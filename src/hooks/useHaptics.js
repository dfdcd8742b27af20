import { useAdapters } from '../context/AdaptersContext';
import { useSettings } from '../context/SettingsContext';

const DISABLED_HAPTICS = { playTick() {}, playFirmTick() {} };

export function useHaptics() {
  const { haptics } = useAdapters();
  return useSettings().haptics ? haptics : DISABLED_HAPTICS;
}
