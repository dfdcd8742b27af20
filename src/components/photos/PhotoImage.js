import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { createStylesHook } from '../../context/AppearanceContext';
import { spacing } from '../../styles/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const PLACEHOLDER_ICON_SIZE = 28;

/**
 * A photo cropped to the size in style, or a placeholder if its file is missing or unreadable.
 * It is decoded at that size unless isFullResolution is set.
 */
export function PhotoImage({ photo, style, isFullResolution = false, hasPlaceholderText = false }) {
  const styles = useStyles();
  const { fileStore } = useAdapters();
  const [unreadablePhotoId, setUnreadablePhotoId] = useState(null);

  if (photo.isMissing || photo.id === unreadablePhotoId) {
    return (
      <View testID="photo-placeholder" style={[styles.frame, styles.placeholder, style]}>
        <Icon name="photoMissing" size={PLACEHOLDER_ICON_SIZE} color="textSecondary" />
        {hasPlaceholderText && (
          <Text preset="bodyStrong" isCentered>
            {photo.isMissing ? 'Photo missing' : 'This photo cannot be shown'}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        testID="photo-image"
        source={{ uri: fileStore.resolveUri(photo.fileUri) }}
        // The default policy would keep a second copy on disk, even after the photo is deleted.
        cachePolicy="memory"
        recyclingKey={photo.id}
        allowDownscaling={!isFullResolution}
        onError={() => setUnreadablePhotoId(photo.id)}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { backgroundColor: colors.neutralSurface, overflow: 'hidden' },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  image: { width: '100%', height: '100%' },
}));
