// A case is a review with all that the operator judges it by: its author, shop, visit and reports.
import { hash } from 'node:crypto';
import { Review } from './review.entity.js';

export function findCases(manager, where) {
  return manager.find(Review, {
    where,
    relations: { author: true, shop: true, visit: { reports: { reporter: true } } },
    order: { createdAt: 'ASC', visit: { reports: { reportedAt: 'ASC', reporterId: 'ASC' } } },
  });
}

// Changes with any edit, reply, report or decision.
export function versionOf({ stars, text, photoKeys, reply, visit }) {
  const reports = visit.reports.map(({ reporterId, settled }) => [reporterId, settled]);
  const judged = [stars, text, photoKeys, reply, visit.reviewHiddenUntil, reports];
  return hash('sha256', JSON.stringify(judged));
}

// In Activity a review goes by its shop's name, since its words must not outlive it.
export function entryAbout({ id, shop }, action, reason) {
  return { action, subjectId: id, subjectName: shop.name, reason };
}

// Unlike presentReview(), these two give a hidden review's words.

export function presentCaseRow({ id, stars, text, shopId, shop, visit, createdAt }) {
  const hiddenUntil = visit.reviewHiddenUntil;
  return { id, stars, text, shopId, shopName: shop.name, hiddenUntil, createdAt };
}

export function presentCase(review) {
  const { author, serviceItemName, visit, photoKeys, reply, updatedAt } = review;
  return {
    ...presentCaseRow(review),
    author: presentPerson(author),
    serviceItemName,
    redeemed: visit.status === 'redeemed',
    photoKeys,
    reply,
    updatedAt,
    reports: visit.reports.map(presentReport),
    version: versionOf(review),
  };
}

function presentReport({ reporter, reason, note, settled, reportedAt }) {
  return { reporter: presentPerson(reporter), reason, note, settled, reportedAt };
}

function presentPerson({ id, role, displayName }) {
  return { id, role, displayName };
}
