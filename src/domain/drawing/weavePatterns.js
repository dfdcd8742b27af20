// length and period are in stake spaces. slant, thickness and rodOffsets are in rows.
// minRowPitch is the smallest row, in points, at which the weave is still legible.
const PAIRING = {
  length: 1.76,
  period: 1,
  slant: 0.86,
  thickness: 0.62,
  rodOffsets: [0],
  isSlantAlternating: false,
  minRowPitch: 4.6,
};
const RANDING = { ...PAIRING, period: 2, slant: 0, thickness: 1.3, minRowPitch: 2.4 };
const SLEWING = { ...RANDING, thickness: 0.62, rodOffsets: [-0.33, 0.33], minRowPitch: 4.4 };

export const WEAVE_PATTERNS = {
  pairing: PAIRING,
  randing: RANDING,
  slewing: SLEWING,
  'three-rod-wale': { ...PAIRING, length: 2.8, slant: 1.15, thickness: 0.5, minRowPitch: 6.4 },
  'four-rod-wale': { ...PAIRING, length: 3.8, slant: 1.3, thickness: 0.42, minRowPitch: 8 },
  'chain-pairing': { ...PAIRING, isSlantAlternating: true },
};

const SET_SPIRAL_SLANT = 1.2;

export function addSetSpiral(pattern) {
  return { ...pattern, slant: SET_SPIRAL_SLANT / pattern.rodOffsets.length };
}
