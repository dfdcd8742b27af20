import { View } from 'react-native';

import { getTerm } from '../../content/glossary';
import { createStylesHook } from '../../context/AppearanceContext';
import { useOpenTerm } from '../../hooks/useOpenTerm';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function TermLinks({ termIds }) {
  const styles = useStyles();
  const openTerm = useOpenTerm();
  return (
    <View style={styles.links}>
      {termIds.map(getTerm).map(({ id, term }) => (
        <Touchable
          key={id}
          role="link"
          aria-label={term}
          onPress={() => openTerm(id)}
          style={styles.link}
        >
          <Text preset="label" color="primary" style={styles.label}>
            {term}
          </Text>
          <Icon name="forward" size={18} color="primary" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: colors.primarySurface,
  },
  label: { flexShrink: 1 },
}));
