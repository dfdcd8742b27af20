import { compressImage } from '../../src/adapters/imageCompression';

function chooseFiles({ isMultiple }) {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: isMultiple, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function pickPhotos({ source }) {
  const files = await chooseFiles({ isMultiple: source === 'gallery' });
  const photos = files.map((file) => ({ uri: URL.createObjectURL(file), takenAt: null }));
  return photos.length > 0 ? { status: 'picked', photos } : { status: 'cancelled' };
}

/** A file chooser replaces both the camera and the gallery. Compression is the phone's own code. */
export function createFileChooserPhotoSource() {
  return {
    pickPhotos,
    compressPhoto: compressImage,
    deleteCachedFile: async (uri) => URL.revokeObjectURL(uri),
    // Object URLs do not outlive the page, so there is nothing to recover or clear.
    consumePendingPhotos: async () => [],
    clearCache: async () => undefined,
  };
}
