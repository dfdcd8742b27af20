import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const CLOSED_STATE = { isOpen: false, isClosing: false };

/**
 * State of one Sheet. open(payload) mounts it. close(afterClose) animates it out and then calls
 * afterClose, which is where navigation and picker launches belong.
 */
export function useSheet() {
  const [{ isOpen, isClosing, payload }, setState] = useState(CLOSED_STATE);
  // A ref, because the library calls the onDismiss that it held when its animation began.
  const afterCloseRef = useRef(null);

  const open = useCallback((openPayload) => {
    Keyboard.dismiss();
    setState((state) =>
      state.isOpen ? state : { isOpen: true, isClosing: false, payload: openPayload },
    );
  }, []);

  const close = useCallback((afterClose) => {
    Keyboard.dismiss();
    afterCloseRef.current ??= afterClose;
    setState((state) => (state.isOpen ? { ...state, isClosing: true } : state));
  }, []);

  const finishClosing = useCallback(() => {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = null;
    setState(CLOSED_STATE);
    afterClose?.();
  }, []);

  return { isOpen, isClosing, payload, open, close, finishClosing };
}
