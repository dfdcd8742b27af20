import { useNavigation } from '@react-navigation/native';

import { useShowToast } from '../../context/ToastContext';
import { describeRecoveredPhotos } from '../../domain/descriptions/photos';
import { usePhotoRecovery } from '../../hooks/queries/usePhotoImport';

/** Mounted once at start-up. Reports a photo that was taken while Android had destroyed the app. */
export function PhotoRecovery() {
  const navigation = useNavigation();
  const showToast = useShowToast();

  usePhotoRecovery(({ projectId, savedCount }) =>
    showToast({
      message: describeRecoveredPhotos(savedCount),
      action: {
        label: 'Open project',
        onPress: () => navigation.navigate('ProjectDetail', { projectId }),
      },
    }),
  );
  return null;
}
