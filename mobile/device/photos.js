import { MAX_PHOTO_BYTES } from '@hanip/rules';
import { File, Paths } from 'expo-file-system';
import { encodePhoto, SMALLER_SIDE } from './photoEncoder';
import { pickFromGallery, takePhoto } from './photoPicker';

// The system may empty the cache at any time, so a draft's photos live in the documents folder.
// They go by name alone, since iOS moves that folder when the app is updated.
function keptFile(name) {
  return new File(Paths.document, name);
}

export const photos = {
  pickFromGallery,
  takePhoto,

  async keep(picked) {
    let file = new File(await encodePhoto(picked));
    if (file.size > MAX_PHOTO_BYTES) file = new File(await encodePhoto(picked, SMALLER_SIDE));
    await file.move(Paths.document);
    return file.name;
  },

  uriOf(name) {
    return keptFile(name).uri;
  },

  async uploadPart(name) {
    return {
      uri: keptFile(name).uri,
      name,
      type: name.endsWith('.png') ? 'image/png' : 'image/jpeg',
    };
  },

  async discard(name) {
    const file = keptFile(name);
    if (file.exists) file.delete();
  },
};
