import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { radii, spacing } from '../../styles/metrics';
import { Card } from './Card';
import { LIST_CARD_PICTURE_SIZE } from './ListCard';

const SECTION_HEIGHT = 188;

/** Placeholder list rows, or section cards if isList is false. label says what is loading. */
export function Skeleton({ label, cardCount = 3, isList = true }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={isList ? styles.row : styles.section}>
          {isList && <View style={[styles.block, styles.picture]} />}
          <View style={styles.lines}>
            <View style={[styles.block, styles.titleLine]} />
            <View style={[styles.block, styles.detailLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  block: { borderRadius: radii.md, backgroundColor: colors.neutralSurface },
  section: { height: SECTION_HEIGHT },
  picture: { width: LIST_CARD_PICTURE_SIZE, height: LIST_CARD_PICTURE_SIZE },
  lines: { flex: 1, gap: spacing.md },
  titleLine: { width: '60%', height: spacing.lg },
  detailLine: { width: '85%', height: spacing.md },
}));
