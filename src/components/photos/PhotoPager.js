import { createContext, memo, use, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, Gallery, ResumableZoom } from 'react-native-zoom-toolkit';

import { buildPhotoLabel, describePhotoPosition } from '../../domain/descriptions/photos';
import { useElementSize } from '../../hooks/useElementSize';
import { spacing } from '../../styles/metrics';
import { ToneBadge } from '../ui/ToneBadge';
import { PhotoImage } from './PhotoImage';

// Each mounted photo holds about 12 MB of decoded pixels.
const MOUNTED_PHOTO_COUNT = 3;
const MAX_SCALE = 4;
const BUTTON_ZOOM_SCALE = 2.5;

// Every render of Gallery 5.1.1 resets its zoom and cancels a swipe, because its reactions depend on
// an object that it recreates. So it renders once per key, and its items read a context instead.
// Remove both when useSizeVector in react-native-zoom-toolkit returns a stable object.
const StaticGallery = memo(Gallery, () => true);
const GalleryItemContext = createContext(null);

/** The swipeable, zoomable photos. pager and galleryRef come from usePhotoPager. */
export function PhotoPager({ photos, pager, galleryRef }) {
  // Measured, so that the photo is refitted after a rotation and when the keyboard opens.
  const [containerSize, measureContainer] = useElementSize();
  const { index, mode, setIndex, replaceMode } = pager;

  return (
    <View
      accessible
      role="img"
      aria-label={buildPhotoLabel(describePhotoPosition(index, photos.length), photos[index])}
      onLayout={measureContainer}
      style={styles.container}
    >
      {containerSize && mode === 'buttonZoom' && (
        <ZoomedPhoto photo={photos[index]} containerSize={containerSize} />
      )}
      {containerSize && mode !== 'buttonZoom' && (
        <GalleryItemContext value={{ photos, containerSize }}>
          <StaticGallery
            key={photos.length}
            ref={galleryRef}
            data={photos}
            renderItem={(_photo, itemIndex) => <GalleryPhoto index={itemIndex} />}
            initialIndex={index}
            windowSize={MOUNTED_PHOTO_COUNT}
            maxScale={MAX_SCALE}
            gap={spacing.lg}
            tapOnEdgeToItem={false}
            onIndexChange={setIndex}
            onTap={() => replaceMode('captionEditing', 'fitted')}
            onZoomBegin={() => replaceMode('fitted', 'gestureZoom')}
            onZoomEnd={() => replaceMode('gestureZoom', 'fitted')}
          />
        </GalleryItemContext>
      )}
    </View>
  );
}

function GalleryPhoto({ index }) {
  const { photos, containerSize } = use(GalleryItemContext);
  return <FittedPhoto photo={photos[index]} containerSize={containerSize} />;
}

/** The tap alternative to pinching and dragging. Gallery has no API that sets its scale. */
function ZoomedPhoto({ photo, containerSize }) {
  const zoomRef = useRef(null);

  function centerOnPoint({ x, y }) {
    zoomRef.current.zoom(zoomRef.current.getState().scale, { x, y });
  }

  return (
    <>
      <ResumableZoom
        // A rotation would otherwise leave the translation outside the new bounds.
        key={containerSize.width}
        ref={zoomRef}
        minScale={BUTTON_ZOOM_SCALE}
        maxScale={MAX_SCALE}
        onTap={centerOnPoint}
      >
        <FittedPhoto photo={photo} containerSize={containerSize} />
      </ResumableZoom>
      <View style={styles.hint}>
        <ToneBadge label="Tap or drag to look around" />
      </View>
    </>
  );
}

function FittedPhoto({ photo, containerSize }) {
  const size = fitContainer(photo.widthPx / photo.heightPx, containerSize);
  return <PhotoImage photo={photo} isFullResolution hasPlaceholderText style={size} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hint: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center', pointerEvents: 'none' },
});
