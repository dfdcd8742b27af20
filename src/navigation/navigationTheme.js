import { palettes } from '../styles/colors';
import { fontFamilies } from '../styles/typography';

const regularFont = { fontFamily: fontFamilies.body, fontWeight: 'normal' };
const strongFont = { fontFamily: fontFamilies.bodyStrong, fontWeight: 'normal' };

function buildNavigationTheme(scheme) {
  const colors = palettes[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.danger,
    },
    fonts: { regular: regularFont, medium: strongFont, bold: strongFont, heavy: strongFont },
  };
}

export const navigationThemes = {
  light: buildNavigationTheme('light'),
  dark: buildNavigationTheme('dark'),
};
