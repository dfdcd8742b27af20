import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { Text } from './Text';

export const ToneBadge = memo(function ToneBadge({ label, tone = 'neutral' }) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text preset="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.lg,
  },
});
