import { bodyOf } from './client.js';

export function caseOf(operator, review) {
  return bodyOf(operator.get(`/operator/reviews/${review.id}`));
}

// Opens the review in the console, and decides on it as it is now.
export async function decideOn(operator, review, decision) {
  return bodyOf(sendDecision(operator, await caseOf(operator, review), decision));
}

export function sendDecision(operator, { id, version }, decision) {
  return operator.post(`/operator/reviews/${id}/${decision}`, { version, reason: 'A claim' });
}
