import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../styles/metrics';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';

export function StepSummary({ icon, tone, text, advice, isOverdue = false }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <IconDisc
          icon={isOverdue ? 'warning' : icon}
          tone={isOverdue ? 'warning' : tone}
          size={sizes.touchTarget}
        />
      )}
      <View style={styles.texts}>
        <Text preset="heading" role="heading" color={isOverdue ? 'warning' : 'textPrimary'}>
          {text}
        </Text>
        <Text color="textSecondary">{advice}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
