import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { useAppearance } from '../../src/context/AppearanceContext';
import { radii, sizes, spacing } from '../../src/styles/metrics';
import { fontFamilies } from '../../src/styles/typography';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function Picker({ label, mode, value, onChange }) {
  const { colors, scheme } = useAppearance();
  const pattern = VALUE_PATTERNS[mode];
  const style = {
    height: sizes.touchTarget,
    paddingInline: spacing.md,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radii.md,
    background: colors.surface,
    color: colors.textPrimary,
    colorScheme: scheme,
    font: `18px ${fontFamilies.body}`,
  };
  return (
    <input
      // An uncontrolled input is cleared when its type changes.
      key={mode}
      aria-label={label}
      type={mode}
      defaultValue={format(value, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
      style={style}
    />
  );
}

export const dateInput = { Picker, hasOwnDialog: false };
