import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

export async function pickFromGallery(limit) {
  // To the picker, a limit of 0 means no limit.
  if (limit < 1) return [];

  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  // Some Android galleries ignore the limit.
  return photosOf(result).slice(0, limit);
}

export async function takePhoto() {
  return photosOf(await launchCameraAsync({ mediaTypes: ['images'] }));
}

function photosOf({ canceled, assets }) {
  return canceled
    ? []
    : assets.map(({ uri, mimeType }) => ({ uri, isPng: mimeType === 'image/png' }));
}
