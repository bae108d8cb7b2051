import { DEFAULT_LANGUAGE } from '@hanip/rules';
import { photoUrl, thumbUrl } from '../media/photo-urls.js';

const HIDDEN_NOTICES = {
  en: 'This review is hidden for now, after a report.',
  ko: '신고가 접수되어 임시로 가려진 리뷰예요.',
};

// A hidden review keeps its shape, with a notice for its text, so any client can draw it.
export function asShown(review, visit, language) {
  if (!visit.reviewHiddenUntil) return review;
  const text = HIDDEN_NOTICES[language ?? DEFAULT_LANGUAGE];
  return { ...review, stars: 0, text, photoKeys: [], reply: null };
}

// What its author wrote, as it appears inside their visit.
export function presentReviewContent({ id, stars, text, photoKeys, updatedAt }) {
  const photoUrls = photoKeys.map(photoUrl);
  return { id, stars, text, photoKeys, photoUrls, thumbUrls: photoKeys.map(thumbUrl), updatedAt };
}

// `reader` is { id, language }.
export function presentReview(review, reader) {
  const shown = asShown(review, review.visit, reader.language);
  const mine = review.userId === reader.id;
  return {
    authorName: review.author.displayName,
    serviceItemName: review.serviceItemName,
    redeemed: review.visit.status === 'redeemed',
    edited: review.updatedAt.getTime() !== review.createdAt.getTime(),
    reply: shown.reply,
    hiddenUntil: review.visit.reviewHiddenUntil,
    mine,
    visitId: mine ? review.visitId : null,
    createdAt: review.createdAt,
    // Last, because Node 20 builds an object several times slower when fields follow a spread.
    ...presentReviewContent(shown),
  };
}
