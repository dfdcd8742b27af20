import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../../context/AppearanceContext';
import { buildPhotoLabel } from '../../domain/descriptions/photos';
import { usePhotos } from '../../hooks/queries/usePhotos';
import { radii, sizes, spacing } from '../../styles/metrics';
import { buildCardSurface } from '../../styles/sharedStyles';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

// Frame heights, relative to the window's short side. A wide frame would crop off a tall handle.
const LANDSCAPE_HEIGHT_RATIO = 0.7;
const PORTRAIT_HEIGHT_RATIO = 1;

/** Renders nothing for a project without photos. */
export function CoverPhoto({ project }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const window = useWindowDimensions();
  const { data: photos, isError } = usePhotos(project.id);
  if (project.coverPhotoId === null || isError) return null;

  const photo = photos?.find(({ id }) => id === project.coverPhotoId);
  const isPortrait = photo !== undefined && photo.heightPx >= photo.widthPx;
  const heightRatio =
    isPortrait && window.height > window.width ? PORTRAIT_HEIGHT_RATIO : LANDSCAPE_HEIGHT_RATIO;
  const shortSide = Math.min(window.width, window.height, sizes.contentMaxWidth);
  const frameStyle = [styles.frame, { height: shortSide * heightRatio }];
  // The empty frame reserves space while the query loads.
  if (!photo) return <View style={frameStyle} />;

  return (
    <Touchable
      aria-label={buildPhotoLabel('Cover photo', photo)}
      onPress={() =>
        navigation.navigate('PhotoViewer', { projectId: project.id, photoId: photo.id })
      }
      style={frameStyle}
    >
      <PhotoImage photo={photo} hasPlaceholderText style={styles.image} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { ...buildCardSurface(colors), padding: spacing.xs },
  image: { flex: 1, borderRadius: radii.md },
}));
