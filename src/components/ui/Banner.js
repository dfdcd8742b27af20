import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFontScale } from '../../hooks/useFontScale';
import { tones } from '../../styles/colors';
import { radii, spacing } from '../../styles/metrics';
import { textPresets } from '../../styles/typography';
import { Icon } from './Icon';
import { MaxFontScaleContext } from './LimitedFontScale';
import { PillButton } from './PillButton';
import { Text } from './Text';

const TONE_ICONS = {
  neutral: 'info',
  primary: 'check',
  info: 'info',
  warning: 'warning',
  danger: 'error',
};
const ICON_SIZE = 22;
const MEAN_CHARACTER_WIDTH = 8;
// The action moves below a message that would take more lines than this beside it.
const MAX_LINE_COUNT_BESIDE_ACTION = 2;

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
  const fontScale = Math.min(useFontScale(), use(MaxFontScaleContext));
  const messageWidth = message.length * MEAN_CHARACTER_WIDTH * fontScale;
  const flexBasis = ICON_SIZE + spacing.md + messageWidth / MAX_LINE_COUNT_BESIDE_ACTION;
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={[styles.content, { flexBasis }]}
        >
          <View style={[styles.icon, { height: textPresets.body.lineHeight * fontScale }]}>
            <Icon name={icon ?? TONE_ICONS[tone]} size={ICON_SIZE} color={foreground} />
          </View>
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
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.md },
  // Has no padding, because Yoga resolves the maxWidth of content without subtracting it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  // With flexShrink, Yoga would ignore flexBasis and never wrap the action.
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
