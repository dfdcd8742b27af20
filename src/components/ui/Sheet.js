import { BottomSheetBackdrop, BottomSheetModal, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { BackHandler, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../styles/metrics';
import { dispatchPress } from './doubleTapGuard';
import { useRegisterOpenSheet } from './SheetProvider';
import { TextInputContext } from './TextInput';

const OPEN_INDEX = 0;
const CLOSED_INDEX = -1;
const BACKDROP_ID = 'sheet-backdrop';
const FULL_HEIGHT = '96%';
const ANIMATION_CONFIG = { duration: 220 };
const SHEET_INPUT = { Input: BottomSheetTextInput };
// By default the library makes the sheet one accessible element, which hides its fields from VoiceOver.
const NOT_ACCESSIBLE = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

/**
 * A bottom sheet, rendered while controller (from useSheet) is open. children render a SheetContent.
 * height, in points, excludes the bottom safe area; without it the sheet fills the window.
 * If onCloseRequest (a stable function) is given, a swipe, the backdrop and Android back call it
 * instead of closing the sheet.
 *
 * Each opening mounts a new instance, because dismiss() on a closed one blocks present():
 * https://github.com/gorhom/react-native-bottom-sheet/issues/2669
 */
export function Sheet({ controller, height, onCloseRequest, children }) {
  const { isClosing, close, finishClosing } = controller;
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const snapPoints = useMemo(
    () => [height ? height + insets.bottom : FULL_HEIGHT],
    [height, insets.bottom],
  );
  // null during the opening animation, when dismiss() would leave the sheet mounted.
  const [snapIndex, setSnapIndex] = useState(null);
  const requestClose = onCloseRequest ?? close;
  useRegisterOpenSheet();

  useEffect(() => {
    modalRef.current.present();
  }, []);

  // An effect rather than onChange, which the library captures when an animation begins.
  useEffect(() => {
    const isOffScreen = snapIndex === CLOSED_INDEX;
    if (isOffScreen && !isClosing && onCloseRequest) {
      modalRef.current.present();
      onCloseRequest();
    } else if (isOffScreen || (isClosing && snapIndex === OPEN_INDEX)) {
      // With enableDismissOnClose off, this closes an open sheet and unmounts a closed one.
      modalRef.current.dismiss();
    }
  }, [snapIndex, isClosing, onCloseRequest]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps) => <SheetBackdrop {...backdropProps} onPress={requestClose} />,
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      {...NOT_ACCESSIBLE}
      snapPoints={snapPoints}
      topInset={insets.top}
      enableDynamicSizing={false}
      enableDismissOnClose={false}
      // A swipe that interrupts the opening animation would close the sheet without onChange.
      enablePanDownToClose={snapIndex === OPEN_INDEX}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{
        marginHorizontal: Math.max(insets.left, insets.right, (width - sizes.contentMaxWidth) / 2),
      }}
      onChange={setSnapIndex}
      onDismiss={finishClosing}
    >
      <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ onPress, style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...NOT_ACCESSIBLE}
      opacity={1}
      style={[style, styles.backdrop]}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={CLOSED_INDEX}
      // Every other behaviour starts an animation, which can cancel the one from dismiss().
      pressBehavior="none"
    >
      <Pressable
        testID={BACKDROP_ID}
        accessible={false}
        tabIndex={-1}
        // The backdrop covers the button that opened the sheet, so it receives a second tap on it.
        onPress={(event) => dispatchPress(event, BACKDROP_ID, () => onPress())}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
}));
