import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { EntrySwatch } from '../drawing/EntrySwatch';
import { SquaredGrid } from '../drawing/SquaredGrid';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EntryKindLine } from './EntryKindLine';

const SWATCH_SIZE = 168;

export function EntryOverview({ entry }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      <View style={styles.figure}>
        <SquaredGrid />
        <EntrySwatch entry={entry} size={SWATCH_SIZE} />
        <Text preset="annotation" color="textSecondary" isCentered>
          {entry.summary}
        </Text>
      </View>
      <View style={styles.body}>
        <EntryKindLine entry={entry} />
        <Text>{entry.description}</Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  figure: {
    alignItems: 'center',
    padding: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  body: { gap: spacing.sm, padding: spacing.lg },
}));
