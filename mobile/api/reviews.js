import { usePages } from '@hanip/client';
import { UPLOAD_TIMEOUT_MS } from '@hanip/rules';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useServices from '../hooks/useServices';
import { discardDraft } from '../redux/slices/drafts.slice';
import { affectedBy, keys, refresh } from './keys';

export function useShopReviews(shopId) {
  const { api } = useServices();
  return usePages(api, `/shops/${shopId}/reviews`, { queryKey: keys.shopReviews(shopId) });
}

// A review that is no longer there needs no deleting or reporting.
function allowGone(error) {
  if (error.code !== 'NOT_FOUND') throw error;
}

// Saves or deletes a visit's review, and then discards its draft. `mutationFn` resolves with the
// saved review, or with null after a deletion.
function useOwnReviewChange(visitId, mutationFn) {
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  return useMutation({
    mutationKey: keys.ownReview(visitId),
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
  const [progress, setProgress] = useState(null);

  async function upload(name, onProgress) {
    onProgress(0);
    const body = new FormData();
    body.append('file', await device.photos.uploadPart(name));
    const { key } = await api.post('/media', body, {
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    });
    return key;
  }

  // Gives the photos' keys, in order, uploading those that have none yet.
  async function uploadAll(photos) {
    const total = photos.length;
    const photoKeys = [];
    setProgress(null);
    for (const [index, photo] of photos.entries()) {
      const onProgress = (sent) =>
        setProgress({ number: index + 1, total, fraction: (index + sent) / total });
      photoKeys.push(photo.key ?? (await upload(photo.name, onProgress)));
    }
    return photoKeys;
  }

  async function create({ stars, text, photos }) {
    // If the draft was an edit of a review that has gone, that review's photos went with it.
    const photoKeys = await uploadAll(photos.filter((photo) => photo.name));
    return api.post('/reviews', { visitId: visit.id, stars, text, photoKeys });
  }

  async function update(reviewId, { stars, text, photos }) {
    return api.patch(`/reviews/${reviewId}`, { stars, text, photoKeys: await uploadAll(photos) });
  }

  const submission = useOwnReviewChange(visit.id, async (draft) => {
    try {
      return await (visit.review ? update(visit.review.id, draft) : create(draft));
    } catch (error) {
      // An earlier try was saved, and only its reply was lost.
      if (error.code === 'ALREADY_REVIEWED') return update(error.details.reviewId, draft);
      // The review was deleted while it was being edited.
      if (error.code === 'NOT_FOUND') return create(draft);
      throw error;
    }
  });

  // A submit goes on when its form is closed, and must lock the form that is opened next too.
  const isPending = useIsMutating({ mutationKey: keys.ownReview(visit.id) }) > 0;

  return { ...submission, isPending, progress };
}

export function useDeleteReview({ reviewId, visitId }) {
  const { api } = useServices();
  return useOwnReviewChange(visitId, async () => {
    await api.delete(`/reviews/${reviewId}`).catch(allowGone);
    return null;
  });
}

export function useReportReview(reviewId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => api.post(`/reviews/${reviewId}/report`, report).catch(allowGone),
    onSuccess: () => refresh(queryClient, [keys.reviews]),
  });
}
