import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { contentColumnStyle } from '../layout/Screen';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const BUTTON_SIZE = 60;
export const LETTER_INDEX_CLEARANCE = BUTTON_SIZE + 2 * spacing.md;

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
    <View style={[contentColumnStyle, styles.anchor]}>
      <Touchable aria-label="A–Z index" onPress={() => setIsOpen(true)} style={styles.button}>
        <Text preset="heading" color="onPrimary" maxFontSizeMultiplier={1.2}>
          A–Z
        </Text>
      </Touchable>
      {isOpen && (
        <Dialog title="Jump to a letter" onClose={() => setIsOpen(false)}>
          <View style={styles.grid}>{ALPHABET.map(renderLetter)}</View>
          <ButtonRow>
            <Button variant="secondary" label="Cancel" onPress={() => setIsOpen(false)} />
            <Button variant="secondary" label="Back to top" onPress={selectTop} />
          </ButtonRow>
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  anchor: {
    position: 'absolute',
    bottom: spacing.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 10px ${colors.raisedShadow}`,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  letter: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  enabledLetter: { backgroundColor: colors.primarySurface },
}));
