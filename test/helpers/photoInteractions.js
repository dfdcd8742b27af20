import { screen } from '@testing-library/react-native';

import { pressButton } from './interactions';
import { openProject } from './projectInteractions';
import { createSeededAdapters, renderApp } from './renderApp';
import { seedProject } from './storedRecords';

/** Opens "Log basket", which has `photo-1` (the cover) to `photo-<photoCount>`. Returns adapters. */
export async function openProjectWithPhotos(photoCount, { missingPhotoIds = [] } = {}) {
  const adapters = await createSeededAdapters();
  await seedProject(adapters, { photoCount });
  missingPhotoIds.forEach((id) => adapters.fileStore.fileUris.delete(`photos/${id}.jpg`));
  await renderApp({ adapters });
  await openProject('Log basket');
  return adapters;
}

/** sourceLabel is 'Camera' or 'Gallery'. */
export async function addPhotoFrom(sourceLabel) {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

export function listImageUris(container = screen) {
  return container
    .queryAllByTestId('photo-image', { includeHiddenElements: true })
    .map(({ props }) => props.source[0].uri);
}
