import { BORDERS } from '../../src/content/borders';
import techniques from '../../src/content/techniques.json';

/** One termId for each stroke diagram. */
export const STROKE_TERM_IDS = [
  ...techniques.map(({ termIds }) => termIds[0]),
  ...BORDERS.map(({ termId }) => termId),
];
