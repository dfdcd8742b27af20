import { createSwatchDesign } from '../../domain/drawing/swatchDesign';
import { BasketThumbnail } from './BasketThumbnail';

/** A small basket in a library entry's material or weave. */
export function EntrySwatch({ entry, size }) {
  return <BasketThumbnail design={createSwatchDesign(entry)} size={size} />;
}
