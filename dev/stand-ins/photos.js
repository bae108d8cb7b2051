import { encodePhoto, SMALLER_SIDE } from '@hanip/mobile/device/photoEncoder';
import { pickFromGallery, takePhoto } from '@hanip/mobile/device/photoPicker';
import { MAX_PHOTO_BYTES } from '@hanip/rules';
import { del, entries, get, set } from 'idb-keyval';

async function encodeToBlob(picked, maxSide) {
  const response = await fetch(await encodePhoto(picked, maxSide));
  return response.blob();
}

// The real picker and encoder work in a browser. IndexedDB stands in for the documents folder.
export async function openPhotos() {
  const kept = await entries();
  const uris = new Map(kept.map(([name, file]) => [name, URL.createObjectURL(file)]));

  return {
    pickFromGallery,
    takePhoto,

    async keep(picked) {
      let blob = await encodeToBlob(picked);
      if (blob.size > MAX_PHOTO_BYTES) blob = await encodeToBlob(picked, SMALLER_SIDE);
      const uri = URL.createObjectURL(blob);
      const name = uri.split('/').pop();
      await set(name, new File([blob], name, { type: blob.type }));
      uris.set(name, uri);
      return name;
    },

    uriOf: (name) => uris.get(name),
    uploadPart: (name) => get(name),
    discard: (name) => del(name),
  };
}
