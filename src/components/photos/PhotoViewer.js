import { useState } from 'react';

import { describePhotoPosition } from '../../domain/descriptions/photos';
import { describeWriteError } from '../../domain/descriptions/writeError';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCaptionDrafts } from '../../hooks/useCaptionDrafts';
import { usePhotoPager } from '../../hooks/usePhotoPager';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LimitedFontScale } from '../ui/LimitedFontScale';
import { DeletePhotosDialog } from './DeletePhotosDialog';
import { MissingPhotosBanner } from './MissingPhotosBanner';
import { PhotoCaption } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { PhotoPagingRow } from './PhotoPagingRow';
import { PhotoToolbar } from './PhotoToolbar';
import { PhotoViewerLayout } from './PhotoViewerLayout';

/** photos must not be empty. */
export function PhotoViewer({ photos, initialPhotoId, coverPhotoId }) {
  const [pager, galleryRef] = usePhotoPager(photos, initialPhotoId);
  const drafts = useCaptionDrafts(photos);
  const [photoToDelete, setPhotoToDelete] = useState(null);
  const photo = photos[pager.index];
  const position = describePhotoPosition(pager.index, photos.length);
  const isEditing = pager.mode === 'captionEditing';
  useAnnouncement(position);

  function requestDeletion() {
    pager.changeMode('fitted');
    setPhotoToDelete(photo);
  }

  function finishEditing() {
    drafts.saveCaptions();
    pager.changeMode('fitted');
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={position} isFullWidth>
          {isEditing && <Button label="Done" variant="plain" onPress={finishEditing} />}
        </ScreenHeader>
      }
    >
      <PhotoViewerLayout
        photo={<PhotoPager photos={photos} pager={pager} galleryRef={galleryRef} />}
        controls={
          <>
            <PhotoPagingRow photos={photos} index={pager.index} onChangeIndex={pager.showPhoto} />
            <PhotoToolbar
              photo={photo}
              isCover={photo.id === coverPhotoId}
              pager={pager}
              onDelete={requestDeletion}
            />
          </>
        }
        isEditing={isEditing}
      >
        {photo.isMissing && !isEditing && (
          <MissingPhotosBanner
            message="This photo is no longer on your phone."
            onRemove={requestDeletion}
          />
        )}
        {!isEditing && <CaptionSaveFailure drafts={drafts} />}
        <PhotoCaption
          caption={drafts.getCaption(photo)}
          isEditing={isEditing}
          onChange={(caption) => drafts.changeCaption(photo.id, caption)}
          onStartEditing={() => pager.changeMode('captionEditing')}
          onFinishEditing={finishEditing}
        />
        {/* Above the field, the banner would push it under the keyboard. */}
        {isEditing && <CaptionSaveFailure drafts={drafts} />}
      </PhotoViewerLayout>
      {photoToDelete && (
        <DeletePhotosDialog photos={[photoToDelete]} onClose={() => setPhotoToDelete(null)} />
      )}
    </Screen>
  );
}

function CaptionSaveFailure({ drafts }) {
  const { saveError, saveCaptions, isExitBlocked, cancelExit, discardAndExit } = drafts;
  if (!saveError) return null;

  const text = { title: 'Caption not saved', message: describeWriteError(saveError) };
  return isExitBlocked ? (
    <ConfirmDialog
      {...text}
      icon="warning"
      tone="danger"
      cancelLabel="Stay here"
      confirmLabel="Discard caption"
      onCancel={cancelExit}
      onConfirm={discardAndExit}
    />
  ) : (
    <LimitedFontScale>
      <Banner {...text} tone="danger" action={{ label: 'Try again', onPress: saveCaptions }} />
    </LimitedFontScale>
  );
}
