import { getButton, pressWithDelay } from './fixtures';

const JPEG_START_MARKER_LENGTH = 2;
// An APP1 segment with one tag, Orientation 6: display the pixels rotated 90° clockwise.
const EXIF_ROTATION_SEGMENT = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

function drawQuadrants({ width, height }) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  context.scale(width / 2, height / 2);
  ['red', 'lime', 'blue', 'white'].forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
  });
  return canvas.toDataURL('image/jpeg').split(',')[1];
}

/** Returns a JPEG file whose quadrants are red, green, blue and white, in reading order. */
export async function createJpegFile(page, { width = 800, height = 600, isRotated = false } = {}) {
  const jpeg = Buffer.from(await page.evaluate(drawQuadrants, { width, height }), 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, JPEG_START_MARKER_LENGTH),
    isRotated ? EXIF_ROTATION_SEGMENT : Buffer.alloc(0),
    jpeg.subarray(JPEG_START_MARKER_LENGTH),
  ]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** sourceLabel is 'Camera' or 'Gallery'. */
export async function addPhotoFiles(page, sourceLabel, files) {
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await pressWithDelay(page, sourceLabel);
  await (await fileChooser).setFiles(files);
}
