import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildPhotoLabel, describePhotoPosition } from '../../domain/descriptions/photos';
import { MAX_PHOTO_COUNT } from '../../domain/project';
import { usePhotos } from '../../hooks/queries/usePhotos';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing } from '../../styles/metrics';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AddPhotoButton } from './AddPhotoButton';
import { DeletePhotosDialog } from './DeletePhotosDialog';
import { MissingPhotosBanner } from './MissingPhotosBanner';
import { PhotoImage } from './PhotoImage';

const MAX_THREE_COLUMN_PHOTO_COUNT = 9;
const COVER_MARK_SIZE = 28;

export function PhotoGrid({ project }) {
  const { data: photos, isPending, isError, refetch } = usePhotos(project.id);
  return (
    <Card title="Photos">
      {photos?.length === 0 && <NoPhotosMessage />}
      <AddPhotoButton project={project} />
      {isPending && <Skeleton label="Loading photos" cardCount={1} />}
      {isError && (
        <Banner
          tone="danger"
          message="The photos could not be opened."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {photos?.length > 0 && (
        <>
          <MissingPhotosRemoval missingPhotos={photos.filter(({ isMissing }) => isMissing)} />
          <PhotoTiles project={project} photos={photos} />
          <Text preset="caption" color="textSecondary">
            {`${photos.length} of ${MAX_PHOTO_COUNT} photos`}
          </Text>
        </>
      )}
    </Card>
  );
}

function NoPhotosMessage() {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.emptyRow}>
      {!isLargeText && <IconDisc icon="gallery" tone="neutral" />}
      <View style={styles.emptyText}>
        <Text preset="bodyStrong">No photos yet</Text>
        <Text color="textSecondary">Photograph it as it grows, from the base to the border.</Text>
      </View>
    </View>
  );
}

function MissingPhotosRemoval({ missingPhotos }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {missingPhotos.length > 0 && (
        <MissingPhotosBanner
          missingCount={missingPhotos.length}
          onRemove={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <DeletePhotosDialog photos={missingPhotos} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function PhotoTiles({ project, photos }) {
  const navigation = useNavigation();
  const columnStyle =
    photos.length > MAX_THREE_COLUMN_PHOTO_COUNT ? styles.quarterWidth : styles.thirdWidth;

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const isCover = photo.id === project.coverPhotoId;
        const position = describePhotoPosition(index, photos.length);
        return (
          <View key={photo.id} style={[styles.cell, columnStyle]}>
            <Touchable
              aria-label={buildPhotoLabel(isCover ? `${position}, cover` : position, photo)}
              onPress={() =>
                navigation.navigate('PhotoViewer', { projectId: project.id, photoId: photo.id })
              }
              style={styles.tile}
            >
              <PhotoImage photo={photo} style={[StyleSheet.absoluteFill, styles.image]} />
              {isCover && !photo.isMissing && <IconDisc icon="cover" size={COVER_MARK_SIZE} />}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  emptyText: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
  // Slightly under the exact fractions, so that rounding cannot wrap the last column.
  thirdWidth: { width: '33.3%' },
  quarterWidth: { width: '24.98%' },
  tile: { aspectRatio: 1, padding: spacing.xs },
  image: { borderRadius: radii.sm },
});
