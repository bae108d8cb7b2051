import { useDispatch, useSelector } from 'react-redux';
import useDevice from '../../hooks/useDevice';
import { discardDraft, draftChanged, selectDraft } from '../../redux/slices/drafts.slice';
import { selectUserId } from '../../redux/slices/account.slice';

function newDraft(review) {
  if (!review) return { stars: null, text: '', photos: [], basedOn: null };
  const photos = review.photoKeys.map((key, index) => ({ key, thumbUrl: review.thumbUrls[index] }));
  return { stars: review.stars, text: review.text, photos, basedOn: review.updatedAt };
}

// What the review form shows: the visit's draft from the store or, until the first change makes
// one, its published review. Every change goes straight to the store, which redux-persist saves.
export default function useDraft(visit) {
  const dispatch = useDispatch();
  const device = useDevice();
  const userId = useSelector(selectUserId);
  const stored = useSelector((state) => selectDraft(state, visit.id));
  const initial = newDraft(visit.review);
  const draft = { ...initial, ...stored };
  // A photo that has left the published review was deleted, so the draft can't post it either.
  const photos = draft.photos.filter(
    ({ name, key }) => name || visit.review?.photoKeys.includes(key),
  );

  function change(changes) {
    dispatch(draftChanged({ userId, visitId: visit.id, initial, changes }));
  }

  function removePhoto(photo) {
    change({ photos: photos.filter((other) => other !== photo) });
    if (photo.name) device.photos.discard(photo.name);
  }

  return {
    values: { stars: draft.stars, text: draft.text, photos },
    isStored: Boolean(stored),
    // The review was posted, edited or deleted after the draft was begun.
    isOutdated: draft.basedOn !== initial.basedOn || photos.length < draft.photos.length,
    change,
    removePhoto,
    discard: () => dispatch(discardDraft(visit.id)),
  };
}
