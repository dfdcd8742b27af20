import { addHours } from 'date-fns/addHours';

import { getMaterial } from '../content/library';
import { getStakeSize, getWeaverSize } from './design';

export function isSoakRequired(design) {
  return getMaterial(design.materialId).soakHourRangeBySizeId !== null;
}

/** One entry for each size in the cutting list, longest soak first. */
export function listSoakDurations(design) {
  if (!isSoakRequired(design)) return [];

  const { soakHourRangeBySizeId, mellowHours, shelfLifeHours } = getMaterial(design.materialId);
  const sizeIds = new Set([getStakeSize(design).id, getWeaverSize(design).id]);
  return [...sizeIds]
    .map((sizeId) => ({
      sizeId,
      soakHourRange: soakHourRangeBySizeId[sizeId],
      mellowHours,
      shelfLifeHours,
    }))
    .sort((first, second) => second.soakHourRange.max - first.soakHourRange.max);
}

/** Uses elapsed hours, not calendar days, so a clock change cannot alter a duration. */
export function scheduleBatch({ sizeId, soakHourRange, mellowHours, shelfLifeHours }, weaveAt) {
  const mellowAt = addHours(weaveAt, -mellowHours);
  const soakAt = addHours(mellowAt, -soakHourRange.max);
  return {
    sizeId,
    soakAt,
    bendTestAt: addHours(soakAt, soakHourRange.min),
    mellowAt,
    useByAt: addHours(weaveAt, shelfLifeHours),
  };
}

export function buildSoakSchedule(design, weaveAt) {
  return listSoakDurations(design).map((durations) => scheduleBatch(durations, weaveAt));
}
