import { memo } from 'react';

import { BasketThumbnail } from './BasketThumbnail';
import { createSwatchDesign } from '../../domain/drawing/swatchDesign';

/** A small basket in a library entry's material or weave. */
export const EntrySwatch = memo(function EntrySwatch({ entry, size }) {
  return <BasketThumbnail design={createSwatchDesign(entry)} size={size} />;
});
