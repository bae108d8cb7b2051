import { AppError } from '@hanip/client';
import { MAX_PHOTO_SIDE, UPLOAD_TIMEOUT_MS } from '@hanip/rules';
import { useWindowEvent } from '@mantine/hooks';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import Compressor from 'compressorjs';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../shared/api/client';
import { showProblemToast } from '../../shared/components/toasts';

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

async function uploadPhoto(original, signal) {
  signal.throwIfAborted();
  const file = await shrinkToJpeg(original);
  const { key } = await api.postForm('/media', { file }, { timeout: UPLOAD_TIMEOUT_MS, signal });
  return key;
}

// Hands over each key as it comes. The mutation's data is a { name, error } for each file that
// failed. If the form closes first, the uploads stop and a toast names the files left out.
export function useUploadPhotos(onUploaded) {
  const { t } = useTranslation();
  const batch = useRef(null);
  useEffect(() => () => batch.current?.abort(), []);

  const upload = useMutation({
    ...UPLOADS,
    async mutationFn(files) {
      batch.current = new AbortController();
      const failures = [];
      for (const file of files) {
        try {
          onUploaded(await uploadPhoto(file, batch.current.signal));
        } catch (error) {
          failures.push({ name: file.name, error });
        }
      }
      return failures;
    },
    onSuccess(failures) {
      if (!batch.current.signal.aborted) return;
      showProblemToast(t('photos.stopped', { names: failures.map(({ name }) => name).join(', ') }));
    },
  });

  // Makes the browser ask before it closes or reloads the tab.
  useWindowEvent('beforeunload', (event) => upload.isPending && event.preventDefault());
  return upload;
}

export function useIsUploading() {
  return useIsMutating(UPLOADS) > 0;
}
