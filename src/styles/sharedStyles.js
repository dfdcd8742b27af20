import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from './metrics';

const styles = StyleSheet.create({
  contentColumn: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    paddingHorizontal: spacing.lg,
  },
});

/** The centred, padded column of a screen. A virtualised list uses it as contentContainerStyle. */
export const contentColumnStyle = styles.contentColumn;

export function buildCardSurface(colors) {
  return {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  };
}

export function buildControlOutline(colors) {
  return { borderRadius: radii.md, borderWidth: 1, borderColor: colors.controlBorder };
}

export function buildTableRow(colors) {
  return { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider };
}
