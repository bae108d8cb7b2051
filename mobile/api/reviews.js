import { usePages } from '@hanip/client';
import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import useDrafts from '../hooks/useDrafts';
import useServices from '../hooks/useServices';
import { affectedBy, keys, refresh } from './keys';
import { usePhotoUpload } from './photos';

export function useShopReviews(shopId) {
  const { api } = useServices();
  return usePages(api, `/shops/${shopId}/reviews`, { queryKey: keys.shopReviews(shopId) });
}

// A review that is no longer there needs no deleting or reporting.
function allowGone(error) {
  if (error.code !== 'NOT_FOUND') throw error;
}

// The change resolves with what is now the visit's review: the saved one, or null.
function useOwnReviewChange(visitId, change) {
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  return useMutation({
    mutationKey: keys.ownReview(visitId),
    mutationFn: change,
    async onSuccess(review) {
      queryClient.setQueryData(keys.visit(visitId), (visit) => visit && { ...visit, review });
      refresh(queryClient, affectedBy.reviews);
      await drafts.discard(visitId);
    },
  });
}

export function useSubmitReview(visit) {
  const { api } = useServices();
  const { uploadAll, progress } = usePhotoUpload();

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
