import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { Pressable, ScrollView, TextInput, View } from 'react-native';

export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
export const BottomSheetModalProvider = PortalProvider;

export function BottomSheetBackdrop({ onPress }) {
  return <Pressable testID="sheet-backdrop" onPress={() => onPress()} />;
}

/** Stateful, unlike the library's mock, which always renders children and never calls onDismiss. */
export function BottomSheetModal({
  ref,
  backdropComponent: Backdrop,
  enableDismissOnClose,
  onChange,
  onDismiss,
  children,
}) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  function swipeDown() {
    onChange(-1);
    if (enableDismissOnClose) dismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) return null;
  return (
    <Portal>
      <View testID="sheet" onSwipeDown={swipeDown}>
        <Backdrop />
        {children}
      </View>
    </Portal>
  );
}
