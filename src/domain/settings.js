export const DEFAULT_SETTINGS = { haptics: true, units: 'mm', appearance: 'system' };
