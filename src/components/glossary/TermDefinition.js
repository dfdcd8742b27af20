import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { listTermLabels } from '../../domain/descriptions/glossary';
import { spacing } from '../../styles/metrics';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function TermDefinition({ term }) {
  const styles = useStyles();
  return (
    <Card isFlush>
      <View style={styles.labels}>
        <Text preset="overline" color="onPanel">
          {listTermLabels(term).join(' · ')}
        </Text>
      </View>
      <View style={styles.body}>
        <Text>{term.definition}</Text>
        {term.aliases.length > 0 && (
          <Text color="textSecondary">
            <Text preset="bodyStrong" color="textSecondary">
              Also:
            </Text>{' '}
            {term.aliases.join(', ')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  labels: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.panel,
  },
  body: { gap: spacing.sm, padding: spacing.lg },
}));
