import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';

// expo-image-manipulator as its native code behaves, over files that hold a photo's description
// as JSON: it renders a photo upright, keeps the ratio when given one side, and saves to the cache.
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri) {
    const { width, height, turned, pngBytes = 0 } = JSON.parse(new File(uri).textSync());
    let size = turned ? { width: height, height: width } : { width, height };

    return {
      resize(wanted) {
        const ratio = size.width / size.height;
        size = {
          width: wanted.width ?? Math.round(wanted.height * ratio),
          height: wanted.height ?? Math.round(wanted.width / ratio),
        };
      },
      renderAsync: async () => renderedImage(size, pngBytes),
      release() {},
    };
  },
};

// Spaces pad the file to `bytes`.
export function cachePhoto(description, { extension = 'jpg', bytes = 0 } = {}) {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  file.write(JSON.stringify(description).padEnd(bytes));
  return { uri: file.uri };
}

function renderedImage(size, pngBytes) {
  return {
    ...size,
    async saveAsync({ format }) {
      const options = format === 'png' ? { extension: 'png', bytes: pngBytes } : {};
      return { ...size, ...cachePhoto({ ...size, format }, options) };
    },
    release() {},
  };
}
