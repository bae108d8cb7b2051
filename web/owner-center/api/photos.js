import { AppError } from '@hanip/client';
import { MAX_PHOTO_SIDE, UPLOAD_TIMEOUT_MS } from '@hanip/rules';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import Compressor from 'compressorjs';
import { api } from '../../shared/api/client';

const UPLOADS = { mutationKey: ['uploads'] };

// A camera's file is often over the server's limit, or in a format that only the browser reads.
function shrinkToJpeg(file) {
  return new Promise((resolve, reject) => {
    new Compressor(file, {
      mimeType: 'image/jpeg',
      maxWidth: MAX_PHOTO_SIDE,
      maxHeight: MAX_PHOTO_SIDE,
      // Browsers turn a photo upright by themselves.
      checkOrientation: false,
      // Otherwise a small file is sent as it is, whatever its name hides.
      strict: false,
      success: resolve,
      error: (cause) => reject(new AppError('UNSUPPORTED_PHOTO', { cause })),
    });
  });
}

export function thumbUrl(key) {
  return `/media/${key}/thumb`;
}

// Each key is handed over as it comes, so a failure keeps the photos before it.
export function useUploadPhotos(onUploaded) {
  return useMutation({
    ...UPLOADS,
    async mutationFn(files) {
      for (const original of files) {
        const file = await shrinkToJpeg(original);
        const { key } = await api.postForm('/media', { file }, { timeout: UPLOAD_TIMEOUT_MS });
        onUploaded(key);
      }
    },
  });
}

export function useIsUploading() {
  return useIsMutating(UPLOADS) > 0;
}
