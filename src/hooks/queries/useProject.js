import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { getProject } from '../../services/projectService';
import { cacheKeys } from './cacheKeys';

export function useProject(projectId) {
  const adapters = useAdapters();
  return useQuery({
    queryKey: cacheKeys.project(projectId),
    queryFn: () => getProject(adapters, projectId),
  });
}
