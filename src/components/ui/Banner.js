import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFontScale } from '../../hooks/useFontScale';
import { tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { PillButton } from './PillButton';
import { Text } from './Text';

const TONE_ICONS = {
  neutral: 'info',
  primary: 'check',
  info: 'info',
  warning: 'warning',
  danger: 'error',
};
const MIN_MESSAGE_WIDTH = 170;

/** action is { label, onPress }. isAlert has the screen reader speak the message on appearance. */
export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  action,
  isAlert = tone === 'danger',
}) {
  const { colors } = useAppearance();
  const { foreground, background } = tones[tone];
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View accessible role={isAlert ? 'alert' : undefined} style={[styles.content, { flexBasis }]}>
        <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <Text preset="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text color={foreground}>{message}</Text>
        </View>
      </View>
      {action ? <PillButton color={foreground} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  // With flexShrink, Yoga would ignore flexBasis and never wrap the action.
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
