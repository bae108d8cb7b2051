import { UPLOAD_TIMEOUT_MS } from '@hanip/rules';
import { useState } from 'react';
import useDevice from '../hooks/useDevice';
import useServices from '../hooks/useServices';

export function usePhotoUpload() {
  const { api } = useServices();
  const device = useDevice();
  const [progress, setProgress] = useState(null);

  async function upload(name, onProgress) {
    onProgress(0);
    const body = new FormData();
    body.append('file', await device.photos.uploadPart(name));
    const { key } = await api.post('/media', body, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    });
    return key;
  }

  // Gives the keys of a draft's photos, in order, uploading those that have none yet.
  async function uploadAll(photos) {
    const total = photos.length;
    const photoKeys = [];
    setProgress(null);
    for (const [index, photo] of photos.entries()) {
      const onProgress = (sent) =>
        setProgress({ number: index + 1, total, fraction: (index + sent) / total });
      photoKeys.push(photo.key ?? (await upload(photo.name, onProgress)));
    }
    return photoKeys;
  }

  return { uploadAll, progress };
}
