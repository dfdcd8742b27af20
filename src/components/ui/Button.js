import { ActivityIndicator, View } from 'react-native';

import { createStylesHook, useAppearance } from '../../context/AppearanceContext';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../styles/metrics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'textPrimary',
  danger: 'danger',
  plain: 'primary',
};

/** detail is a second line, for the secondary variant. isBusy shows a spinner and ignores presses. */
export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const isLargeText = useIsLargeText();
  const hasIcon = Boolean(icon) && !isBusy && !isLargeText;
  const isCentered = !(detail && hasIcon);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], Boolean(detail) && styles.twoLineButton, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {hasIcon && <Icon name={icon} size={20} color={color} />}
      <View style={styles.labels}>
        <Text preset="button" color={color} isCentered={isCentered}>
          {label}
        </Text>
        {detail ? (
          <Text preset="caption" color="textSecondary" isCentered={isCentered}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  twoLineButton: { paddingVertical: spacing.xxs },
  labels: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  plain: { borderColor: colors.transparent },
}));
