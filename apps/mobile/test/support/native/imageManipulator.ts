import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { JPEG_SIGNATURE } from '../server';

/** A test photo is a file that holds the JPEG signature and this description instead of pixels. */
interface PhotoDescription {
  label: string;
  width: number;
  height: number;
}

export function createPhotoFile(label: string, size = { width: 3000, height: 4000 }) {
  const file = new File(Paths.cache, 'Camera', `${randomUUID()}.jpg`);
  file.create({ intermediates: true });
  file.write(Uint8Array.from([...JPEG_SIGNATURE, ...Buffer.from(JSON.stringify({ label, ...size }))]));
  return { uri: file.uri, ...size };
}

export function describePhoto(bytes: Uint8Array): PhotoDescription {
  return JSON.parse(Buffer.from(bytes.slice(JPEG_SIGNATURE.length)).toString());
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source: string | PhotoDescription) {
    const { label, width, height } = typeof source === 'string' ? describePhoto(new File(source).bytesSync()) : source;
    let size = { width, height };
    return {
      crop(crop: { originX: number; originY: number; width: number; height: number }) {
        const isInside =
          Math.min(crop.originX, crop.originY) >= 0 &&
          crop.originX + crop.width <= size.width &&
          crop.originY + crop.height <= size.height;
        if (!isInside) throw new Error(`The crop ${JSON.stringify(crop)} exceeds the image ${JSON.stringify(size)}`);
        size = { width: crop.width, height: crop.height };
      },
      resize(target: { width?: number; height?: number }) {
        const scale = target.width ? target.width / size.width : target.height! / size.height;
        size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      },
      renderAsync: async () => ({ label, ...size, saveAsync: async () => createPhotoFile(label, size), release() {} }),
      release() {},
    };
  },
};
