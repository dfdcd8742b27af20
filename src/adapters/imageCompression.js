import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError, ERROR_CODES } from '../domain/errors';

const MAX_LONG_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

async function decodeImage(context, sourceUri) {
  try {
    return await context.renderAsync();
  } catch (error) {
    throw new AppError(ERROR_CODES.unreadablePhoto, `Cannot decode sourceUri: ${sourceUri}`, error);
  }
}

/** Always re-encodes: the source may be HEIC under a .jpeg name, and may hold GPS data. */
export async function compressImage(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let original = null;
  let resized = null;
  try {
    // The picker can report a size of 0, so read it from the decoded, upright image.
    original = await decodeImage(context, sourceUri);
    const longEdge = original.width >= original.height ? 'width' : 'height';
    if (original[longEdge] > MAX_LONG_EDGE_PX) {
      resized = await context.resize({ [longEdge]: MAX_LONG_EDGE_PX }).renderAsync();
    }
    const { uri, width, height } = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return { uri, widthPx: width, heightPx: height };
  } finally {
    // A decoded 50 MP photo holds about 200 MB until it is released.
    resized?.release();
    original?.release();
    context.release();
  }
}
