import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Card } from './Card';
import { ExpandableView } from './ExpandableView';
import { ExpansionIcon } from './ExpansionIcon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ExpandableCard({ title, summary, isInitiallyExpanded = false, children }) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <ExpandableView isExpanded={isExpanded}>
      <Card style={styles.card}>
        <CardToggle
          title={title}
          summary={summary}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
        {isExpanded && children}
      </Card>
    </ExpandableView>
  );
}

const CardToggle = memo(function CardToggle({ title, summary, isExpanded, onChange }) {
  return (
    <Touchable
      aria-label={`${title}: ${summary}`}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.header}
    >
      <View style={styles.labels}>
        <Text preset="heading">{title}</Text>
        <Text preset="caption" color="textSecondary" numberOfLines={isExpanded ? 1 : undefined}>
          {summary}
        </Text>
      </View>
      <ExpansionIcon isExpanded={isExpanded} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: spacing.xxs },
});
