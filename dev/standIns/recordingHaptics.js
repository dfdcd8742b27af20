export function createRecordingHaptics() {
  const calls = [];
  return {
    calls,
    playTick() {
      calls.push('tick');
    },
    playFirmTick() {
      calls.push('firm');
    },
  };
}
