import { View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { Button } from './Button';
import { Text } from './Text';

/** action holds the props of a plain Button beside the title. isFlush removes all padding. */
export function Card({ title, action, isFlush = false, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFlush && styles.flush, style]}>
      {title ? (
        <View style={styles.header}>
          <Text preset="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {action ? <Button variant="plain" style={styles.action} {...action} /> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...buildCardSurface(colors), gap: spacing.md, padding: spacing.lg },
  flush: { gap: 0, padding: 0, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    // A wrapped action stays on the right, where it cannot be mistaken for a subheading.
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  // The negative margin keeps the touch target without making the header taller than its title.
  action: { margin: -spacing.md },
}));
