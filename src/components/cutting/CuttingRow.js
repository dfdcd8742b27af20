import { StyleSheet, View } from 'react-native';

import { getRodSize } from '../../content/rodSizes';
import { describeCuttingRow } from '../../domain/descriptions/cuttingList';
import { formatCount } from '../../domain/text';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenTerm } from '../../hooks/useOpenTerm';
import { spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { RuledRow } from '../ui/RuledRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CuttingRow({ row, digitCount, isSizeVisible, units }) {
  const openTerm = useOpenTerm();
  const isLargeText = useIsLargeText();
  const { title, detail, termId, shortfall } = describeCuttingRow(row, units);
  const sizeLabel = getRodSize(row.sizeId).label;
  const heading = `${title}: ${formatCount(row.rodCount, 'rod')} of ${sizeLabel}`;

  return (
    <Touchable
      role="link"
      aria-label={[heading, detail, shortfall].filter(Boolean).join('. ')}
      accessibilityHint="Opens its glossary term"
      onPress={() => openTerm(termId)}
    >
      <RuledRow number={row.rodCount} digitCount={digitCount} isNumberAtTop={isLargeText}>
        <View style={styles.content}>
          <View style={styles.texts}>
            <View style={styles.heading}>
              <Text preset="bodyStrong" style={styles.title}>
                {title}
              </Text>
              {isSizeVisible && (
                <Text preset="caption" color="textSecondary">
                  {sizeLabel}
                </Text>
              )}
            </View>
            <Text preset="caption" color="textSecondary">
              {detail}
            </Text>
            {shortfall ? (
              <Text preset="captionStrong" color="warning">
                {shortfall}
              </Text>
            ) : null}
          </View>
          {!isLargeText && <Icon name="info" size={20} color="textSecondary" />}
        </View>
      </RuledRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
