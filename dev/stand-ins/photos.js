import { encodeAsJpeg } from '@hanip/mobile/device/photoEncoder';
import { pickFromGallery, takePhoto } from '@hanip/mobile/device/photoPicker';
import { del, entries, get, set } from 'idb-keyval';

// The real picker and encoder work in a browser. IndexedDB stands in for the documents folder.
export async function openPhotos() {
  const kept = await entries();
  const uris = new Map(kept.map(([name, file]) => [name, URL.createObjectURL(file)]));

  return {
    pickFromGallery,
    takePhoto,

    async keep(sourceUri) {
      const uri = await encodeAsJpeg(sourceUri);
      const name = `${uri.split('/').pop()}.jpg`;
      const response = await fetch(uri);
      await set(name, new File([await response.blob()], name, { type: 'image/jpeg' }));
      uris.set(name, uri);
      return name;
    },

    uriOf: (name) => uris.get(name),
    uploadPart: (name) => get(name),
    discard: (name) => del(name),
  };
}
