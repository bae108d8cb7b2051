import { File, Paths } from 'expo-file-system';
import { encodeAsJpeg } from './photoEncoder';
import { pickFromGallery, takePhoto } from './photoPicker';

// The system may empty the cache at any time, so a draft's photos live in the documents folder.
// They go by name alone, since iOS moves that folder when the app is updated.
function keptFile(name) {
  return new File(Paths.document, name);
}

export const photos = {
  pickFromGallery,
  takePhoto,

  async keep(sourceUri) {
    const file = new File(await encodeAsJpeg(sourceUri));
    await file.move(Paths.document);
    return file.name;
  },

  uriOf(name) {
    return keptFile(name).uri;
  },

  async uploadPart(name) {
    return { uri: keptFile(name).uri, name, type: 'image/jpeg' };
  },

  async discard(name) {
    const file = keptFile(name);
    if (file.exists) file.delete();
  },
};
