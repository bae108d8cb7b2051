import { useMutation, useQueryClient } from '@tanstack/react-query';
import useDrafts from '../hooks/useDrafts';
import useServices from '../hooks/useServices';
import { affectedBy, keys, refresh } from './keys';
import { usePages } from './pages';
import { usePhotoUpload } from './photos';

export function useShopReviews(shopId) {
  return usePages(keys.shopReviews(shopId), `/shops/${shopId}/reviews`);
}

// The change resolves with what is now the visit's review: the saved one, or null.
function useOwnReviewChange(visitId, change) {
  const queryClient = useQueryClient();
  const drafts = useDrafts();
  return useMutation({
    mutationFn: change,
    async onSuccess(review) {
      await drafts.discard(visitId);
      queryClient.setQueryData(keys.visit(visitId), (visit) => visit && { ...visit, review });
      refresh(queryClient, affectedBy.reviews);
    },
  });
}

export function useSubmitReview(visit) {
  const { api } = useServices();
  const { uploadAll, progress } = usePhotoUpload();

  async function save({ stars, text, photos }, reviewId) {
    const review = { stars, text, photoKeys: await uploadAll(photos) };
    if (reviewId) return api.patch(`/reviews/${reviewId}`, review);
    return api.post('/reviews', { visitId: visit.id, ...review });
  }

  const submission = useOwnReviewChange(visit.id, async (draft) => {
    try {
      return await save(draft, visit.review?.id);
    } catch (error) {
      if (error.code !== 'ALREADY_REVIEWED') throw error;
      // An earlier try was saved, but its reply was lost. This refusal deleted the photos just
      // sent, so they are uploaded again.
      return save(draft, error.details.reviewId);
    }
  });

  return { ...submission, progress };
}

export function useDeleteReview({ reviewId, visitId }) {
  const { api } = useServices();
  return useOwnReviewChange(visitId, async () => {
    await api.delete(`/reviews/${reviewId}`).catch((error) => {
      // It is already gone if an earlier try worked and only its reply was lost.
      if (error.code !== 'NOT_FOUND') throw error;
    });
    return null;
  });
}

export function useReportReview(reviewId) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (report) => api.post(`/reviews/${reviewId}/report`, report),
    onSuccess: () => refresh(queryClient, [keys.reviews]),
  });
}
