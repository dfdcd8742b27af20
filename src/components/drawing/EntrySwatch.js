import { StyleSheet, View } from 'react-native';

import { MAX_THUMBNAIL_SIZE } from '../../domain/drawing/scene';
import { createSwatchDesign, WEAVE_CROP_RATIOS } from '../../domain/drawing/swatchDesign';
import { radii } from '../../styles/metrics';
import { BasketThumbnail } from './BasketThumbnail';

/** A small basket in a library entry's material or weave. A weave's thumbnail is a close-up. */
export function EntrySwatch({ entry, size }) {
  const design = createSwatchDesign(entry);
  if (entry.kind === 'material' || size > MAX_THUMBNAIL_SIZE) {
    return <BasketThumbnail design={design} size={size} />;
  }

  const { left, top, width } = WEAVE_CROP_RATIOS;
  const viewBox = [left, top, width, width].map((ratio) => ratio * size).join(' ');
  return (
    <View style={styles.frame}>
      <BasketThumbnail design={design} size={size} viewBox={viewBox} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radii.md, overflow: 'hidden' } });
