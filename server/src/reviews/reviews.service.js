import { isDeepStrictEqual } from 'node:util';
import { isReviewable } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { Any, DataSource, IsNull, Not } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { lockShop, lockShops, lockUser } from '../database/locks.js';
import { ShopAnnouncer } from '../live/shop-announcer.js';
import { PhotosService } from '../media/photos.service.js';
import { isOwnShop } from '../shops/own-shop.js';
import { ShopsService } from '../shops/shops.service.js';
import { Visit } from '../visits/visit.entity.js';
import { presentReview } from './present-review.js';
import { ReviewReport } from './review-report.entity.js';
import { Review } from './review.entity.js';

// Writes, edits and deletes reviews, and keeps each shop's rating in step.
@Injectable()
@Dependencies(DataSource, ShopsService, PhotosService, ShopAnnouncer)
export class ReviewsService {
  constructor(database, shops, photos, announcer) {
    this.database = database;
    this.shops = shops;
    this.photos = photos;
    this.announcer = announcer;
  }

  create(userId, form) {
    return this.database.transaction(async (manager) => {
      const author = await lockUser(manager, userId);
      const visit = await getReviewableVisit(manager, userId, form.visitId);
      const { shopId, serviceItemName } = visit;

      const shop = await lockShop(manager, shopId);
      await refuseOwner(manager, shop, author);
      const review = await manager.save(Review, { ...form, userId, shopId, serviceItemName });
      return this.afterSave(manager, { ...review, author, visit });
    });
  }

  update(userId, id, changes) {
    return this.database.transaction(async (manager) => {
      const author = await lockUser(manager, userId);
      const review = await manager.findOne(Review, {
        where: { id, userId },
        relations: { visit: true },
      });
      if (!review) throw notFound();
      // A repeated request must not mark the review as edited, or reopen its reports.
      if (isDeepStrictEqual({ ...review, ...changes }, { ...review })) {
        return presentReview({ ...review, author }, author);
      }

      const shop = await lockShop(manager, review.shopId);
      await refuseOwner(manager, shop, author);
      // Read again, since the operator may have hidden the review while we waited for the lock.
      refuseIfHidden(await manager.findOneBy(Visit, { id: review.visitId }));
      const edits = { ...changes, updatedAt: new Date() };
      const { affected } = await manager.update(Review, id, edits);
      // The operator may have removed it while we waited for the lock.
      if (affected === 0) throw notFound();
      return this.afterSave(manager, { ...review, ...edits, author });
    });
  }

  remove(userId, id) {
    return this.database.transaction(async (manager) => {
      const deleted = await this.deleteWhere(manager, { id, userId });
      if (deleted.length === 0) throw notFound();
    });
  }

  async deleteWhere(manager, where) {
    const select = { id: true, shopId: true };
    const reviews = await manager.find(Review, { select, where });
    const ids = reviews.map((review) => review.id);
    const shopIds = reviews.map((review) => review.shopId);

    await lockShops(manager, shopIds);
    await manager.delete(Review, { id: Any(ids) });
    await this.photos.discard(manager, { holderId: Any(ids) });
    await this.updateShops(manager, shopIds);
    return reviews;
  }

  async afterSave(manager, review) {
    await this.photos.attach(manager, {
      holderId: review.id,
      uploaderId: review.userId,
      keys: review.photoKeys,
    });
    await this.updateShops(manager, [review.shopId]);
    // The operator's earlier decision, if any, was about other words.
    await manager.update(ReviewReport, { visitId: review.visitId }, { settled: false });
    return presentReview(review, review.author);
  }

  async deleteReplies(manager, shopIds) {
    await manager.update(Review, { shopId: Any(shopIds), reply: Not(IsNull()) }, { reply: null });
  }

  // Call it with the shops locked, after any change to their reviews.
  async updateShops(manager, shopIds) {
    if (shopIds.length === 0) return;
    await this.shops.recomputeRatings(manager, shopIds);
    await this.announcer.announceOnCommit(manager, shopIds);
  }
}

export function refuseIfHidden({ reviewHiddenUntil: hiddenUntil }) {
  if (!hiddenUntil) return;
  throw new AppError('REVIEW_HIDDEN', "This visit's review is hidden for now.", { hiddenUntil });
}

async function refuseOwner(manager, shop, author) {
  if (await isOwnShop(manager, shop.id, author.id)) {
    throw new AppError(
      'OWN_SHOP',
      "This shop's owner has your email address, so you can't review it.",
    );
  }
}

async function getReviewableVisit(manager, userId, visitId) {
  // Checked first: a resubmit after a lost reply must find its review, even if the visit expired.
  const earlier = await manager.findOneBy(Review, { visitId, userId });
  if (earlier) {
    throw new AppError('ALREADY_REVIEWED', 'This visit already has a review.', {
      reviewId: earlier.id,
    });
  }

  const visit = await manager.findOneBy(Visit, { id: visitId, userId });
  if (visit) refuseIfHidden(visit);
  if (visit && isReviewable(visit)) return visit;
  if (visit?.reviewRemoved) {
    throw new AppError('REVIEW_REMOVED', "This visit's review was removed.");
  }
  throw new AppError('NO_VERIFIED_VISIT', 'Only a verified visit can be reviewed.');
}
