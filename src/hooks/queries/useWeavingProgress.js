import { useFocusEffect } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { applyProgressChange, getWeavingProgress } from '../../domain/weavingProgress';
import { getProject } from '../../services/projectService';
import { changeWeavingProgress } from '../../services/workshopService';
import { useHaptics } from '../useHaptics';
import { cacheKeys } from './cacheKeys';
import { useOptimisticMutation } from './useOptimisticMutation';

/**
 * Progress has its own query, so that a tap neither refetches nor re-renders the screens beneath.
 * Their queries are refreshed once, when the calling screen loses focus.
 */
export function useWeavingProgress(project) {
  const adapters = useAdapters();
  const cache = useQueryClient();
  const haptics = useHaptics();
  const queryKey = useMemo(() => cacheKeys.weavingProgress(project.id), [project.id]);

  const { data: progress } = useQuery({
    queryKey,
    queryFn: async () => getWeavingProgress(await getProject(adapters, project.id)),
    initialData: getWeavingProgress(project),
  });
  const changeProgress = useOptimisticMutation({
    queryKey,
    write: (change) => changeWeavingProgress(adapters, project.id, change),
    applyChange: applyProgressChange,
  });
  useFocusEffect(
    useCallback(() => () => cache.invalidateQueries({ queryKey: cacheKeys.projects }), [cache]),
  );

  const changeRoundCount = useCallback(
    ({ id: stageId, plannedRoundCount }, roundDelta) => {
      // The cache includes taps that have not been rendered yet.
      const nextCount = cache.getQueryData(queryKey).roundCounts[stageId] + roundDelta;
      const hasReachedPlan = roundDelta > 0 && nextCount === plannedRoundCount;
      if (hasReachedPlan || nextCount < 0) haptics.playFirmTick();
      else haptics.playTick();
      if (nextCount >= 0) changeProgress({ stageId, roundDelta });
    },
    [cache, queryKey, haptics, changeProgress],
  );

  return { progress, changeProgress, changeRoundCount };
}
