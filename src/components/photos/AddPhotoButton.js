import { Linking, StyleSheet, View } from 'react-native';

import { useShowToast } from '../../context/ToastContext';
import { describeImportProgress } from '../../domain/descriptions/photos';
import { MAX_PHOTO_COUNT } from '../../domain/project';
import { usePhotoImport } from '../../hooks/queries/usePhotoImport';
import { usePhotos } from '../../hooks/queries/usePhotos';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../styles/metrics';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const LIMIT_MESSAGE = `This project has ${MAX_PHOTO_COUNT} photos, the most it can hold. Delete one to add another.`;

/** The button, with its source chooser, progress and messages. */
export function AddPhotoButton({ project }) {
  const sheet = useSheet();
  const { data: photos } = usePhotos(project.id);
  const { importPhotos, isImporting, progress, notice, isPermanentlyDenied } = usePhotoImport(
    project.id,
  );
  const isAtLimit = photos?.length >= MAX_PHOTO_COUNT && !isImporting;

  return (
    <View style={styles.container}>
      <Button
        label={progress ? describeImportProgress(progress) : 'Add photo'}
        icon="camera"
        variant="secondary"
        isBusy={isImporting}
        isDisabled={isAtLimit}
        onPress={sheet.open}
      />
      {notice && <NoticeBanner {...notice} hasSettingsLink={isPermanentlyDenied} />}
      {isAtLimit && <Banner message={LIMIT_MESSAGE} />}
      {sheet.isOpen && <PhotoSourceSheet controller={sheet} onSelect={importPhotos} />}
    </View>
  );
}

function NoticeBanner({ hasSettingsLink, ...bannerProps }) {
  const showToast = useShowToast();

  function openSettings() {
    Linking.openSettings().catch(() =>
      showToast({ tone: 'warning', message: 'Open your phone’s Settings app and choose Withy.' }),
    );
  }

  const action = hasSettingsLink ? { label: 'Open settings', onPress: openSettings } : null;
  return <Banner isAlert action={action} {...bannerProps} />;
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
