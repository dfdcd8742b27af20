import { useEffect } from 'react';

export const activeWakeLockTags = new Set();

export function useKeepAwake(tag) {
  useEffect(() => {
    activeWakeLockTags.add(tag);
    return () => activeWakeLockTags.delete(tag);
  }, [tag]);
}
