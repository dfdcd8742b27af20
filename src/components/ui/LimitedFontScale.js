import { createContext } from 'react';

import { MAX_FONT_SCALE } from '../../hooks/useFontScale';

const LIMITED_FONT_SCALE = 1.4;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** For fixed bars and one-line rows, where fully scaled text would leave no room for the content. */
export function LimitedFontScale({ children }) {
  return <MaxFontScaleContext value={LIMITED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
