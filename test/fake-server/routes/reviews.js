import { isDeepStrictEqual } from 'node:util';
import {
  MAX_PHOTO_BYTES,
  isReviewable,
  newReviewSchema,
  reportSchema,
  reviewChangesSchema,
} from '@hanip/rules';
import { Router } from 'express';
import multer from 'multer';
import { pageOf, reviewOf, reviewsOf, visitsOf } from '../queries.js';
import { findById, parse, refuse } from '../refusals.js';
import { isOwnShop, reviewReply } from '../replies.js';

const JPEG_OR_PNG_START = /^(ffd8ff|89504e47)/;

function isHiddenFrom(user, { visit }) {
  return (
    user.hiddenAuthors.has(visit.user) || user.reports.some((report) => report.visit === visit)
  );
}

function refuseIfHidden({ reviewHiddenUntil: hiddenUntil }) {
  if (hiddenUntil) refuse(409, 'REVIEW_HIDDEN', { hiddenUntil });
}

export function reviewRoutes(records) {
  const router = Router();
  const holderOf = (key) => records.reviews.find((review) => review.photoKeys.includes(key));
  const writtenBy = (user) => records.reviews.filter((review) => review.visit.user === user);

  function isSpare(key, user) {
    return records.photos.get(key)?.user === user && !holderOf(key);
  }

  function checkPhotos(newKeys, user) {
    if (newKeys.every((key) => isSpare(key, user))) return;
    refuse(400, 'INVALID', { fields: { photoKeys: 'unknownPhoto' } });
  }

  function create(user, { visitId, ...fields }) {
    const visit = visitsOf(records, user).find(({ id }) => id === visitId);
    const earlier = reviewOf(records, visit);
    if (earlier) refuse(409, 'ALREADY_REVIEWED', { reviewId: earlier.id });
    if (visit) refuseIfHidden(visit);
    if (visit?.reviewRemoved) refuse(409, 'REVIEW_REMOVED');
    if (!visit || !isReviewable(visit)) refuse(403, 'NO_VERIFIED_VISIT');
    if (isOwnShop(visit)) refuse(403, 'OWN_SHOP');
    checkPhotos(fields.photoKeys, user);
    return records.addReview(visit, fields);
  }

  router.post('/media', multer().single('file'), ({ user, file }, response) => {
    if (!file) refuse(400, 'INVALID', { fields: { file: 'required' } });
    if (file.size > MAX_PHOTO_BYTES) refuse(413, 'TOO_LARGE');
    if (!JPEG_OR_PNG_START.test(file.buffer.toString('hex', 0, 4))) {
      refuse(415, 'UNSUPPORTED_PHOTO');
    }
    response.status(201).json({ key: records.addPhoto(user, file.buffer) });
  });

  router.get('/shops/:id/reviews', ({ user, params, query }, response) => {
    const reviews = reviewsOf(records, findById(records.shops, params.id))
      .filter((review) => !isHiddenFrom(user, review))
      .map((review) => reviewReply(review, user));
    response.json(pageOf(reviews, query.cursor));
  });

  router.post('/reviews', ({ user, body }, response) => {
    const form = parse(newReviewSchema, body);
    try {
      response.status(201).json(reviewReply(create(user, form), user));
    } catch (refusal) {
      const spareKeys = form.photoKeys.filter((key) => isSpare(key, user));
      spareKeys.forEach((key) => records.photos.delete(key));
      throw refusal;
    }
  });

  router.patch('/reviews/:id', ({ user, params, body }, response) => {
    const changes = parse(reviewChangesSchema, body);
    const review = findById(writtenBy(user), params.id);
    refuseIfHidden(review.visit);
    checkPhotos(changes.photoKeys?.filter((key) => holderOf(key) !== review) ?? [], user);
    const isChanged = Object.keys(changes).some(
      (name) => !isDeepStrictEqual(review[name], changes[name]),
    );
    if (isChanged) Object.assign(review, changes, { edited: true, updatedAt: new Date() });
    response.json(reviewReply(review, user));
  });

  router.delete('/reviews/:id', ({ user, params }, response) => {
    const review = findById(writtenBy(user), params.id);
    records.reviews = records.reviews.filter((other) => other !== review);
    response.sendStatus(204);
  });

  router.post('/reviews/:id/report', ({ user, params, body }, response) => {
    const report = parse(reportSchema, body);
    const { visit } = findById(records.reviews, params.id);
    user.reports.push({ ...report, visit });
    if (report.hideAuthor) user.hiddenAuthors.add(visit.user);
    response.sendStatus(204);
  });

  router.get('/hidden-authors', ({ user }, response) => {
    response.json([...user.hiddenAuthors].map(({ id, displayName }) => ({ id, displayName })));
  });

  router.delete('/hidden-authors/:id', ({ user, params }, response) => {
    user.hiddenAuthors.delete(records.users.find(({ id }) => id === params.id));
    response.sendStatus(204);
  });

  return router;
}
