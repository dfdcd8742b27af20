import entries from './library.json';

export const LIBRARY_ENTRIES = entries;
export const STRUCTURES = entries.filter(({ kind }) => kind === 'structure');
export const MATERIALS = entries.filter(({ kind }) => kind === 'material');

const ENTRIES_BY_ID = new Map(entries.map((entry) => [entry.id, entry]));

export function findLibraryEntry(entryId) {
  return ENTRIES_BY_ID.get(entryId);
}

export function getMaterial(materialId) {
  const entry = findLibraryEntry(materialId);
  if (entry?.kind !== 'material') throw new Error(`Unknown materialId: ${materialId}`);
  return entry;
}

export function getStructure(structureId) {
  const entry = findLibraryEntry(structureId);
  if (entry?.kind !== 'structure') throw new Error(`Unknown structureId: ${structureId}`);
  return entry;
}

/** Returns null for a material that is unknown or is not soaked. */
export function findSoakHourRange(materialId, sizeId) {
  return findLibraryEntry(materialId)?.soakHourRangeBySizeId?.[sizeId] ?? null;
}
