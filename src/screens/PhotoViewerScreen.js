import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { PhotoViewer } from '../components/photos/PhotoViewer';
import { ErrorState } from '../components/ui/ErrorState';
import { Skeleton } from '../components/ui/Skeleton';
import { ColorSchemeContext } from '../context/AppearanceContext';
import { usePhotos } from '../hooks/queries/usePhotos';
import { useProject } from '../hooks/queries/useProject';

/** Uses the dark palette in both appearances, as a neutral background for photos. */
export function PhotoViewerScreen({ navigation, route }) {
  const { projectId, photoId } = route.params;
  const { data: project } = useProject(projectId);
  const { data: photos, isPending, isError, refetch } = usePhotos(projectId);
  const hasNoPhotos = photos?.length === 0;

  useEffect(() => {
    if (hasNoPhotos) navigation.goBack();
  }, [hasNoPhotos, navigation]);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      {photos?.length > 0 ? (
        <PhotoViewer
          photos={photos}
          initialPhotoId={photoId}
          coverPhotoId={project?.coverPhotoId}
        />
      ) : (
        <Screen header={<ScreenHeader title="Photos" />}>
          {isPending && <Skeleton label="Loading photos" cardCount={1} />}
          {isError && <ErrorState title="The photos could not be opened" onRetry={refetch} />}
        </Screen>
      )}
    </ColorSchemeContext>
  );
}
