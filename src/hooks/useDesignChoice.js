import { useHaptics } from './useHaptics';

/** Returns a function that reports the chosen value of one design field, with a light tick. */
export function useDesignChoice(field, onChange) {
  const haptics = useHaptics();
  return function chooseValue(value) {
    haptics.playTick();
    onChange({ [field]: value });
  };
}
