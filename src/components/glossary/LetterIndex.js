import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii } from '../../styles/metrics';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { FloatingButton } from '../ui/FloatingButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// The widest gap that fits five letters across a window 320 wide.
const LETTER_GAP = 3;

/** A floating button that opens the alphabet. A letter without a row in letterRows is disabled. */
export function LetterIndex({ letterRows, onSelectRow, onSelectTop }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function selectRow(row) {
    setIsOpen(false);
    onSelectRow(row);
  }

  function selectTop() {
    setIsOpen(false);
    onSelectTop();
  }

  function renderLetter(letter) {
    const row = letterRows.find((letterRow) => letterRow.letter === letter);
    return (
      <Touchable
        key={letter}
        aria-label={`Jump to ${letter}`}
        isDisabled={!row}
        onPress={() => selectRow(row)}
        style={[styles.letter, row && styles.enabledLetter]}
      >
        <Text preset="title" color="primary">
          {letter}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <FloatingButton label="A–Z index" onPress={() => setIsOpen(true)}>
        <Text preset="heading" color="onPrimary" maxFontSizeMultiplier={1.2}>
          A–Z
        </Text>
      </FloatingButton>
      {isOpen && (
        <Dialog title="Jump to a letter" onClose={() => setIsOpen(false)}>
          <View style={styles.grid}>{ALPHABET.map(renderLetter)}</View>
          <ButtonRow>
            <Button variant="secondary" label="Cancel" onPress={() => setIsOpen(false)} />
            <Button variant="secondary" label="Back to top" onPress={selectTop} />
          </ButtonRow>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: LETTER_GAP },
  letter: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  enabledLetter: { backgroundColor: colors.primarySurface },
}));
