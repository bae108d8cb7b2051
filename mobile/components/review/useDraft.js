import { useDispatch, useSelector } from 'react-redux';
import useDevice from '../../hooks/useDevice';
import { draftChanged, selectDraft } from '../../redux/slices/drafts.slice';
import { selectUserId } from '../../redux/slices/account.slice';

function valuesOf(review) {
  if (!review) return { stars: null, text: '', photos: [] };
  const photos = review.photoKeys.map((key, index) => ({ key, thumbUrl: review.thumbUrls[index] }));
  return { stars: review.stars, text: review.text, photos };
}

// What the review form shows: the visit's draft from the store or, until the first change makes
// one, its published review. Every change goes straight to the store, which redux-persist saves.
export default function useDraft(visit) {
  const dispatch = useDispatch();
  const device = useDevice();
  const userId = useSelector(selectUserId);
  const stored = useSelector((state) => selectDraft(state, visit.id));
  const initial = valuesOf(visit.review);
  const values = stored ?? initial;

  function change(changes) {
    dispatch(draftChanged({ userId, visitId: visit.id, initial, changes }));
  }

  function removePhoto(photo) {
    change({ photos: values.photos.filter((other) => other !== photo) });
    if (photo.name) device.photos.discard(photo.name);
  }

  return { values, isStored: Boolean(stored), change, removePhoto };
}
