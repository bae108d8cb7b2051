import { api } from '../../shared/api/client';
import { useRead, useWrite } from '../../shared/api/queries';
import { useQueue } from './lists';

export function useReviews(filters) {
  return useQueue('/operator/reviews', filters);
}

export function useReview(id) {
  return useRead(`/operator/reviews/${encodeURIComponent(id)}`);
}

// They are fetched again when an edit changes their keys.
export function useReviewPhotos({ id, photoKeys }) {
  const path = `/operator/reviews/${id}/photos`;
  return useRead(path, { queryKey: [path, photoKeys], staleTime: 'static' });
}

// A decision is 'keep', 'remove', 'remove-reply', 'hide' or 'unhide'.
export function useDecideOnReview(id, { decision, version }) {
  return useWrite(`reviews.${decision}.done`, (form) =>
    api.post(`/operator/reviews/${id}/${decision}`, { ...form, version }),
  );
}
