import { useAdapters } from '../context/AdaptersContext';
import { useSettings } from './queries/useSettings';

const DISABLED_HAPTICS = { playTick() {}, playFirmTick() {} };

export function useHaptics() {
  const { haptics } = useAdapters();
  return useSettings().haptics ? haptics : DISABLED_HAPTICS;
}
