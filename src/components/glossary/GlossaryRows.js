import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { describeTermKind, getFirstSentence } from '../../domain/descriptions/glossary';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/metrics';
import { textPresets } from '../../styles/typography';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FavouriteStar } from './FavouriteStar';

const TERM_LINE_COUNT = 3;
const TERM_LINE_HEIGHT = 21;
const VERTICAL_PADDING = spacing.lg;
const NO_BREAK_SPACE = '\u00a0';

/** Heights are calculated, not measured, so that a jump to an unmounted row lands exactly. */
export function calculateRowHeights(fontScale) {
  return {
    letterHeight: Math.ceil(textPresets.title.lineHeight * fontScale) + spacing.md,
    termHeight: Math.ceil(TERM_LINE_HEIGHT * fontScale) * TERM_LINE_COUNT + VERTICAL_PADDING,
  };
}

export const LetterRow = memo(function LetterRow({ letter, height }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.letterRow, { minHeight: height }]}>
      <View style={styles.margin}>
        <Text preset="title" role="heading">
          {letter}
        </Text>
      </View>
    </View>
  );
});

export const TermRow = memo(function TermRow({
  term,
  height,
  isFavourite,
  onOpen,
  onSetFavourite,
}) {
  const styles = useStyles();
  const kind = describeTermKind(term);
  // With large text the kind would take the definition's lines.
  const kindText = useIsLargeText() || kind === term.term ? '' : ` (${kind.toLowerCase()})`;
  return (
    <View style={[styles.row, { minHeight: height }]}>
      <FavouriteStar
        term={term}
        isFavourite={isFavourite}
        onChange={onSetFavourite}
        style={styles.margin}
      />
      <Touchable
        aria-label={`${term.term}, ${kind}`}
        onPress={() => onOpen(term.id)}
        style={styles.term}
      >
        {/* One block of text: a headword that wraps takes its line from the definition. */}
        <Text
          preset="caption"
          color="textSecondary"
          numberOfLines={TERM_LINE_COUNT}
          style={styles.line}
        >
          <Text preset="heading" style={styles.line}>
            {term.term}
          </Text>
          <Text preset="captionStrong" color="primary" style={styles.line}>
            {` ${kindText.replace(/ /g, NO_BREAK_SPACE)}\n`}
          </Text>
          {getFirstSentence(term)}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  margin: {
    width: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.marginLine,
  },
  letterRow: { backgroundColor: colors.neutralSurface },
  term: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.md },
  line: { lineHeight: TERM_LINE_HEIGHT },
}));
