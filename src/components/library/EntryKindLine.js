import { StyleSheet, View } from 'react-native';

import { describeKeyFigure, KIND_NAMES } from '../../domain/descriptions/libraryEntry';
import { spacing } from '../../styles/metrics';
import { Text } from '../ui/Text';
import { ToneBadge } from '../ui/ToneBadge';

export const KIND_TONES = { structure: 'primary', material: 'warning' };

export function EntryKindLine({ entry }) {
  return (
    <View style={styles.line}>
      <ToneBadge label={KIND_NAMES[entry.kind]} tone={KIND_TONES[entry.kind]} />
      <Text preset="caption" color="textSecondary" style={styles.figure}>
        {describeKeyFigure(entry)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  figure: { flexShrink: 1 },
});
