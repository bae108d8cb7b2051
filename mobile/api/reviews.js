import { AppError, usePages } from '@hanip/client';
import { UPLOAD_TIMEOUT_MS } from '@hanip/rules';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useServices from '../hooks/useServices';
import { selectUserId } from '../redux/slices/account.slice';
import { discardDraft, photoUploaded } from '../redux/slices/drafts.slice';
import { affectedBy, keys, refresh } from './keys';

export function useShopReviews(shopId) {
  const { api } = useServices();
  return usePages(api, `/shops/${shopId}/reviews`, { queryKey: keys.shopReviews(shopId) });
}

// Resolves with whether the server still had the review.
async function wasFound(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'NOT_FOUND') return false;
    throw error;
  }
}

// Takes reviews off the screen at once, since the refetch that follows may fail.
function removeFromLists(queryClient, isRemoved) {
  const without = (page) => ({ ...page, items: page.items.filter((item) => !isRemoved(item)) });
  queryClient.setQueriesData(
    { queryKey: keys.reviews },
    (list) => list && { ...list, pages: list.pages.map(without) },
  );
}

function matchesDraft(review, { stars, text, photos }) {
  return (
    review?.stars === stars &&
    review.text === text &&
    review.photoKeys.length === photos.length &&
    photos.every((photo, index) => photo.key === review.photoKeys[index])
  );
}

// Saves or deletes a visit's review, and then discards its draft. `mutationFn` resolves with the
// saved review, or with null after a deletion.
function useOwnReviewChange(visitId, mutationFn) {
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  return useMutation({
    mutationKey: keys.ownReview(visitId),
    // One at a time, so that a deletion can't overtake a save that is still uploading.
    scope: { id: `review:${visitId}` },
    mutationFn,
    async onSuccess(review) {
      queryClient.setQueryData(keys.visit(visitId), (visit) => visit && { ...visit, review });
      refresh(queryClient, affectedBy.reviews);
      await dispatch(discardDraft(visitId));
    },
  });
}

export function useSubmitReview(visit) {
  const { api, device } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const [progress, setProgress] = useState(null);

  async function upload(name, onProgress) {
    onProgress(0);
    const body = new FormData();
    body.append('file', await device.photos.uploadPart(name));
    const { key } = await api.post('/media', body, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    });
    dispatch(photoUploaded({ userId, visitId: visit.id, name, key }));
    return key;
  }

  // Gives the photos' keys, in order. It uploads each one that the review doesn't hold, since the
  // server deletes the uploads of a try that failed.
  async function uploadAll(photos, review) {
    const total = photos.length;
    const photoKeys = [];
    for (const [index, photo] of photos.entries()) {
      const onProgress = (sent) =>
        setProgress({ number: index + 1, total, fraction: (index + sent) / total });
      const isSaved = review?.photoKeys.includes(photo.key);
      photoKeys.push(isSaved ? photo.key : await upload(photo.name, onProgress));
    }
    return photoKeys;
  }

  const submission = useOwnReviewChange(visit.id, async (draft) => {
    setProgress(null);
    const latest = await api.get(`/visits/${visit.id}`);
    const { review } = latest;
    // The user must see a change made elsewhere before replacing it. A review that matches the
    // draft is no such change: it is an earlier try whose reply was lost.
    if (review?.updatedAt !== visit.review?.updatedAt && !matchesDraft(review, draft)) {
      queryClient.setQueryData(keys.visit(visit.id), latest);
      throw new AppError('REVIEW_CHANGED');
    }

    const photoKeys = await uploadAll(draft.photos, review);
    const form = { stars: draft.stars, text: draft.text, photoKeys };
    if (review) return api.patch(`/reviews/${review.id}`, form);
    return api.post('/reviews', { ...form, visitId: visit.id });
  });

  // A submit goes on when its form is closed, and must lock the form that is opened next too.
  const isPending = useIsMutating({ mutationKey: keys.ownReview(visit.id) }) > 0;

  return { ...submission, isPending, progress };
}

export function useDeleteReview({ reviewId, visitId }) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useOwnReviewChange(visitId, async () => {
    await wasFound(api.delete(`/reviews/${reviewId}`));
    removeFromLists(queryClient, ({ id }) => id === reviewId);
    return null;
  });
}

// Resolves with false, and stores nothing, if the review had been deleted.
export function useReportReview(review) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => wasFound(api.post(`/reviews/${review.id}/report`, report)),
    onSuccess(isStored, { hideAuthor }) {
      removeFromLists(queryClient, ({ id }) => id === review.id);
      // A review gives only its author's name. The refetch brings back those of a namesake.
      if (isStored && hideAuthor) {
        removeFromLists(queryClient, ({ authorName }) => authorName === review.authorName);
      }
      refresh(queryClient, [keys.reviews, keys.shops]);
    },
  });
}

export function useHiddenAuthors() {
  const { api } = useServices();
  return useQuery({
    queryKey: keys.hiddenAuthors,
    queryFn: ({ signal }) => api.get('/hidden-authors', { signal }),
  });
}

export function useUnhideAuthor(authorId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(`/hidden-authors/${authorId}`),
    onSuccess() {
      queryClient.setQueryData(keys.hiddenAuthors, (authors) =>
        authors?.filter(({ id }) => id !== authorId),
      );
    },
    onSettled: () => refresh(queryClient, [keys.hiddenAuthors, keys.reviews]),
  });
}
