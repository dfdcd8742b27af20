import { createContext, use, useCallback } from 'react';

import { describeWriteError } from '../domain/descriptions/writeError';

export const ToastContext = createContext(null);
export const ToastPositionContext = createContext(null);

/** Returns showToast({ message, tone?, action?: { label, onPress } }). */
export function useShowToast() {
  return use(ToastContext);
}

export function useShowWriteError() {
  const showToast = useShowToast();
  return useCallback(
    (error) => showToast({ message: describeWriteError(error), tone: 'danger' }),
    [showToast],
  );
}
