import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { areDesignsEqual, normalizeDesign } from '../../domain/design';
import { BasketSvg } from './BasketSvg';

/** Decorative. design may be a stored project whose ids this version does not know. */
export const BasketThumbnail = memo(
  function BasketThumbnail({ design, size }) {
    // False in the first render of each design, so that text paints before the drawings are built.
    const shouldDraw = useDeferredValue(design, null) === design;
    return (
      <View aria-hidden style={{ width: size, height: size }}>
        {shouldDraw && <BasketSvg design={normalizeDesign(design)} width={size} height={size} />}
      </View>
    );
  },
  (previous, next) => previous.size === next.size && areDesignsEqual(previous.design, next.design),
);
