import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

const CLOSED_STATE = { isOpen: false, isClosing: false };

/**
 * State of one Sheet. open(payload) mounts it. close(afterClose) animates it out and then calls
 * afterClose, which is where navigation and picker launches belong.
 */
export function useSheet() {
  const [{ isOpen, isClosing, payload, afterClose }, setState] = useState(CLOSED_STATE);

  const open = useCallback((openPayload) => {
    Keyboard.dismiss();
    setState((state) =>
      state.isOpen ? state : { isOpen: true, isClosing: false, payload: openPayload },
    );
  }, []);

  const close = useCallback((callback) => {
    Keyboard.dismiss();
    setState((state) =>
      state.isOpen && !state.isClosing
        ? { ...state, isClosing: true, afterClose: callback }
        : state,
    );
  }, []);

  const finishClosing = useCallback(() => {
    setState(CLOSED_STATE);
    afterClose?.();
  }, [afterClose]);

  return { isOpen, isClosing, payload, open, close, finishClosing };
}
