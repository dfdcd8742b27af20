import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../../context/AdaptersContext';
import { useBenchActions } from '../../context/BenchDesignContext';
import { deleteAllData } from '../../services/dataDeletionService';

export function useDeleteAllData() {
  const adapters = useAdapters();
  const cache = useQueryClient();
  const { flushPendingSave, clearDesign } = useBenchActions();

  return useMutation({
    mutationFn: async () => {
      // A debounced save must not run after the deletion. Flushing, unlike cancelling, keeps the
      // design if the deletion fails.
      await flushPendingSave();
      await deleteAllData(adapters, clearDesign);
    },
    onSettled: () => cache.invalidateQueries(),
  });
}
