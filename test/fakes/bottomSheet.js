import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetBackdrop({ children }) {
  return children;
}

/**
 * Follows the library with enableDismissOnClose off: dismiss() closes an open sheet and unmounts a
 * closed one. The library's own mock always renders children and never calls onDismiss.
 */
export function BottomSheetModal({
  ref,
  backdropComponent: Backdrop,
  onChange,
  onDismiss,
  children,
}) {
  const [isMounted, setIsMounted] = useState(false);
  const snapIndexRef = useRef(CLOSED_INDEX);

  function snapToIndex(index) {
    snapIndexRef.current = index;
    onChange(index);
  }

  function present() {
    setIsMounted(true);
    snapToIndex(OPEN_INDEX);
  }

  function dismiss() {
    if (snapIndexRef.current === OPEN_INDEX) {
      snapToIndex(CLOSED_INDEX);
      return;
    }
    setIsMounted(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present, dismiss }));

  if (!isMounted) return null;
  return (
    <Portal>
      <View testID="sheet" onSwipeDown={() => snapToIndex(CLOSED_INDEX)}>
        <Backdrop />
        {children}
      </View>
    </Portal>
  );
}
