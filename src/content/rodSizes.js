// Ordered by length, and therefore by butt diameter.
export const ROD_SIZES = [
  {
    id: '3ft',
    label: '3 ft',
    lengthFt: 3,
    buttDiameterMm: 3.5,
    usableLengthMm: 730,
    rodsPerKgRange: { min: 180, max: 450 },
  },
  {
    id: '4ft',
    label: '4 ft',
    lengthFt: 4,
    buttDiameterMm: 4.5,
    usableLengthMm: 975,
    rodsPerKgRange: { min: 110, max: 220 },
  },
  {
    id: '5ft',
    label: '5 ft',
    lengthFt: 5,
    buttDiameterMm: 6,
    usableLengthMm: 1220,
    rodsPerKgRange: { min: 80, max: 130 },
  },
  {
    id: '6ft',
    label: '6 ft',
    lengthFt: 6,
    buttDiameterMm: 7,
    usableLengthMm: 1460,
    rodsPerKgRange: { min: 50, max: 80 },
  },
  {
    id: '7ft',
    label: '7 ft',
    lengthFt: 7,
    buttDiameterMm: 8,
    usableLengthMm: 1700,
    rodsPerKgRange: { min: 30, max: 50 },
  },
  {
    id: '8ft',
    label: '8 ft',
    lengthFt: 8,
    buttDiameterMm: 9,
    usableLengthMm: 1950,
    rodsPerKgRange: { min: 20, max: 35 },
  },
];

const SIZES_BY_ID = new Map(ROD_SIZES.map((size) => [size.id, size]));

export function getRodSize(sizeId) {
  const size = SIZES_BY_ID.get(sizeId);
  if (!size) throw new Error(`Unknown sizeId: ${sizeId}`);
  return size;
}
