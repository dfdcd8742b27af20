// expo-image-manipulator, with the resize rule and the failures of its Swift and Kotlin source.
import { disk, writeFile } from './fileSystem';

const OUTPUT_URI = 'file:///cache/ImageManipulator/output.jpg';
const JPEG_BYTES = [0xff, 0xd8, 0x00, 0xff, 0xd9];

export const SaveFormat = { JPEG: 'jpeg' };

export const manipulator = {};

export function resetManipulator() {
  Object.assign(manipulator, {
    // null makes the source undecodable.
    sourceSize: { width: 4000, height: 3000 },
    shouldTruncateOutput: false,
    unreleasedCount: 0,
  });
}

function createSharedObject(members) {
  manipulator.unreleasedCount += 1;
  return { ...members, release: () => (manipulator.unreleasedCount -= 1) };
}

function createImage(size) {
  async function saveAsync({ format }) {
    if (disk.writeError) throw disk.writeError;
    const bytes = format === SaveFormat.JPEG ? JPEG_BYTES : [];
    writeFile(OUTPUT_URI, manipulator.shouldTruncateOutput ? bytes.slice(0, -1) : bytes);
    return { uri: OUTPUT_URI, ...size };
  }
  return createSharedObject({ ...size, saveAsync });
}

function createContext(sourceUri) {
  let size = manipulator.sourceSize;
  return createSharedObject({
    resize({ width, height }) {
      const aspectRatio = size.width / size.height;
      size = {
        width: width ?? Math.trunc(height * aspectRatio),
        height: height ?? Math.trunc(width / aspectRatio),
      };
      return this;
    },
    async renderAsync() {
      if (!size) throw new Error(`Could not load the image: ${sourceUri}`);
      return createImage(size);
    },
  });
}

export const ImageManipulator = { manipulate: createContext };
