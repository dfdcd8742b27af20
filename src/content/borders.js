import borders from './borders.json';

export const BORDERS = borders;

export function getBorder(borderId) {
  const border = BORDERS.find(({ id }) => id === borderId);
  if (!border) throw new Error(`Unknown borderId: ${borderId}`);
  return border;
}
