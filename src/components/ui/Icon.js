import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';

import { useAppearance } from '../../context/AppearanceContext';

const GLYPH_NAMES = {
  add: 'plus',
  back: 'chevron-left',
  basket: 'basket-outline',
  bench: 'pencil-ruler',
  calendar: 'calendar-blank-outline',
  camera: 'camera-outline',
  check: 'check',
  clock: 'clock-outline',
  close: 'close',
  collapse: 'chevron-up',
  copy: 'content-copy',
  cover: 'bookmark',
  coverOff: 'bookmark-outline',
  cut: 'content-cut',
  delete: 'trash-can-outline',
  edit: 'pencil-outline',
  error: 'alert-circle-outline',
  expand: 'chevron-down',
  favourite: 'star',
  favouriteOff: 'star-outline',
  forward: 'chevron-right',
  gallery: 'image-multiple-outline',
  glossary: 'book-alphabet',
  info: 'information-outline',
  leaf: 'leaf',
  library: 'book-open-page-variant-outline',
  photoMissing: 'image-off-outline',
  measure: 'ruler',
  privacy: 'cellphone-lock',
  search: 'magnify',
  settings: 'cog-outline',
  subtract: 'minus',
  warning: 'alert-outline',
  water: 'water-outline',
  zoomIn: 'magnify-plus-outline',
  zoomOut: 'magnify-minus-outline',
};

/** Decorative: the control that contains an icon carries the label. color is a palette key. */
export const Icon = memo(function Icon({ name, size = 22, color = 'textPrimary' }) {
  const { colors } = useAppearance();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={GLYPH_NAMES[name]}
      size={size}
      color={colors[color]}
    />
  );
});
