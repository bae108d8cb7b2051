// An edit of a shop's photos is two lists: those saved when it was made, and those wanted instead.
// They start as null, so that an empty list counts as a change and is kept in the draft.
export const NO_PHOTO_EDIT = { knownPhotoKeys: null, photoKeys: null };

// Gives both lists. A draft from version 1.0 has only the wanted one, which replaces the saved photos
// if it is empty or names one of them. Otherwise it adds to them, since they may be newer than it.
export function wholePhotoEdit({ knownPhotoKeys, photoKeys }, savedKeys) {
  const replaces = photoKeys?.length === 0 || photoKeys?.some((key) => savedKeys.includes(key));
  return {
    knownPhotoKeys: knownPhotoKeys ?? (replaces ? savedKeys : []),
    photoKeys: photoKeys ?? [],
  };
}
