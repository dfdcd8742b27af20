import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback } from 'react';

import { ToastPositionContext } from '../context/ToastContext';

/** Shows toasts under the header while the calling screen has focus. */
export function useToastAtTop() {
  const setIsAtTop = use(ToastPositionContext);
  useFocusEffect(
    useCallback(() => {
      setIsAtTop(true);
      return () => setIsAtTop(false);
    }, [setIsAtTop]),
  );
}
