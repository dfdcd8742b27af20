import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { areDesignsEqual, normalizeDesign } from '../../domain/design';
import { BasketSvg } from './BasketSvg';

/**
 * Decorative. design may be a stored project whose ids this version does not know. viewBox selects
 * the part of the drawing to show.
 */
export const BasketThumbnail = memo(
  function BasketThumbnail({ design, size, viewBox }) {
    // Deferred, so that text paints before the drawings are built.
    const drawnDesign = useDeferredValue(design, null);
    return (
      <View
        aria-hidden
        // A stale drawing is hidden, not unmounted, so that its native views are reused.
        style={[{ width: size, height: size }, drawnDesign !== design && styles.hidden]}
      >
        {drawnDesign && <ThumbnailSvg design={drawnDesign} size={size} viewBox={viewBox} />}
      </View>
    );
  },
  (previous, next) =>
    previous.size === next.size &&
    previous.viewBox === next.viewBox &&
    areDesignsEqual(previous.design, next.design),
);

const ThumbnailSvg = memo(function ThumbnailSvg({ design, size, viewBox }) {
  return (
    <BasketSvg design={normalizeDesign(design)} width={size} height={size} viewBox={viewBox} />
  );
});

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
