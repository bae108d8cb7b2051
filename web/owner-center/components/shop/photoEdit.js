// An edit of a shop's photos is two lists: those saved when it was made, and those wanted instead.
// They start as null, so that an empty list counts as a change and is kept in the draft.
export const NO_PHOTO_EDIT = { knownPhotoKeys: null, photoKeys: null };

// Fills in a list that is missing. A draft from version 1.0 has only the wanted one, which replaces
// the saved photos. But one with nothing except new photos adds them: the shop may have had none then.
export function wholePhotoEdit({ knownPhotoKeys, photoKeys }, savedKeys) {
  const replaces = photoKeys?.length === 0 || photoKeys?.some((key) => savedKeys.includes(key));
  return {
    knownPhotoKeys: knownPhotoKeys ?? (replaces ? savedKeys : []),
    photoKeys: photoKeys ?? [],
  };
}
