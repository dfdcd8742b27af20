import { radii } from '../../styles/metrics';
import { PhotoImage } from './PhotoImage';

/** Decorative: the control that contains it carries the label. */
export function PhotoThumbnail({ photo, size }) {
  return <PhotoImage photo={photo} style={{ width: size, height: size, borderRadius: radii.md }} />;
}
