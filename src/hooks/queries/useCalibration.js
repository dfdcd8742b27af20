import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { calculateCalibration } from '../../domain/calibration';
import { getWeaverSize } from '../../domain/design';
import { listMeasuredProjects } from '../../services/projectService';
import { cacheKeys } from './cacheKeys';

/** Reads storage only for a new material or structure. Undefined while pending or failed. */
export function useCalibration(design) {
  const adapters = useAdapters();
  const filter = { materialId: design.materialId, structureId: design.structureId };
  const weaverSizeId = getWeaverSize(design).id;
  return useQuery({
    queryKey: cacheKeys.measuredProjects(filter),
    queryFn: () => listMeasuredProjects(adapters, filter),
    select: useCallback((projects) => calculateCalibration(projects, weaverSizeId), [weaverSizeId]),
  }).data;
}
