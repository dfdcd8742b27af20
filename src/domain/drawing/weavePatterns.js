// length and period are in stake spaces. slant, thickness and rodOffsets are in rows.
// minRowPitch is the smallest row, in points, at which the weave is still legible.
const PAIRING = {
  length: 1.76,
  period: 1,
  slant: 0.84,
  thickness: 0.68,
  rodOffsets: [0],
  isSlantAlternating: false,
  isSpiral: false,
  hasGrooves: true,
  minRowPitch: 5.4,
};
const RANDING = { ...PAIRING, period: 2, slant: 0, thickness: 1.4, minRowPitch: 2.5 };
const SLEWING = { ...RANDING, thickness: 0.72, rodOffsets: [-0.35, 0.35], minRowPitch: 4.6 };
const WALE = {
  ...PAIRING,
  length: 2.7,
  slant: 1,
  thickness: 0.49,
  hasGrooves: false,
  minRowPitch: 7.4,
};

export const WEAVE_PATTERNS = {
  pairing: PAIRING,
  randing: RANDING,
  slewing: SLEWING,
  'three-rod-wale': WALE,
  'four-rod-wale': { ...WALE, length: 3.7, thickness: 0.36, minRowPitch: 10 },
  'chain-pairing': { ...PAIRING, isSlantAlternating: true },
};

const SET_SPIRAL_SLANT = 0.7;

export function addSetSpiral(pattern) {
  return { ...pattern, isSpiral: true, slant: SET_SPIRAL_SLANT / pattern.rodOffsets.length };
}
