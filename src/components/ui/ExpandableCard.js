import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ExpandableCard({ title, summary, children }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${title}: ${summary}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.labels}>
          <Text preset="heading">{title}</Text>
          <Text preset="caption" color="textSecondary" numberOfLines={isExpanded ? 1 : undefined}>
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'collapse' : 'expand'} />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1, gap: spacing.xxs },
});
