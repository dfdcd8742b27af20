import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext(null);

/** Hosts the sheets, and hides children from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

export function useRegisterOpenSheet() {
  const setOpenSheetCount = use(SheetCountContext);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
