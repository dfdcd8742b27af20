import { BORDERS, getBorder } from './borders';
import { getStructure } from './library';
import records from './techniques.json';

// A record inherits the counts of its structure or border, so that they are stated once.
function resolveRecord(record) {
  if (record.borderId) return getBorder(record.borderId);
  if (!record.structureId) return record;

  const { name, frontCount, behindCount, strandsPerStroke } = getStructure(record.structureId);
  return { name, frontCount, behindCount, rodCount: strandsPerStroke, ...record };
}

const TECHNIQUES_BY_TERM_ID = new Map([
  ...BORDERS.map((border) => [border.termId, border]),
  ...records.flatMap((record) => record.termIds.map((termId) => [termId, resolveRecord(record)])),
]);

export function findTechnique(termId) {
  return TECHNIQUES_BY_TERM_ID.get(termId);
}
