import { photoUrl, thumbUrl } from '../media/photo-urls.js';

// What its author wrote, as it appears inside their visit.
export function presentReviewContent({ id, stars, text, photoKeys, updatedAt }) {
  const photoUrls = photoKeys.map(photoUrl);
  return { id, stars, text, photoKeys, photoUrls, thumbUrls: photoKeys.map(thumbUrl), updatedAt };
}

export function presentReview(review, readerId) {
  const mine = review.userId === readerId;
  return {
    ...presentReviewContent(review),
    authorName: review.author.displayName,
    serviceItemName: review.serviceItemName,
    redeemed: review.visit.status === 'redeemed',
    edited: review.updatedAt.getTime() !== review.createdAt.getTime(),
    reply: review.reply,
    mine,
    visitId: mine ? review.visitId : null,
    createdAt: review.createdAt,
  };
}
