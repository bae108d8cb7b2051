import { cooldownAfterVisit, isOfferActive, timeAfter, VISIT_COOLDOWN_MS } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource } from 'typeorm';
import { notFound } from '../common/errors.js';
import { poolOf } from '../database/pool.js';
import { NextRunsService } from '../offers/next-runs.service.js';
import { recentOffersCutoff } from '../offers/offer.entity.js';
import { presentOffer } from '../offers/present-offer.js';
import { expiryCutoff } from '../visits/visit.entity.js';
import { presentMenuItem, presentShop } from './present-shop.js';
import { SHOP_DETAIL_SQL } from './shop-detail.sql.js';
import { Shop, whereManagedBy } from './shop.entity.js';

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Shop), NextRunsService)
export class ShopsService {
  constructor(database, shops, nextRuns) {
    this.database = database;
    this.shops = shops;
    this.nextRuns = nextRuns;
  }

  // A shop that was once approved still opens from a customer's history and bookmarks.
  async findPublic(id) {
    const shop = await this.shops.findOneBy({ id, wasApproved: true });
    if (!shop) throw notFound();
    return shop;
  }

  // The conditions aren't merged, because whereManagedBy() has an `id` of its own for a counter.
  async findManagedBy(signIn, id) {
    const query = this.shops.createQueryBuilder().where({ id }).andWhere(whereManagedBy(signIn));
    const shop = await query.getOne();
    if (!shop) throw notFound();
    return shop;
  }

  // An alert sends a crowd here, so it is one prepared statement.
  async findDetail(userId, shopId) {
    const cooldownStart = timeAfter(new Date(), -VISIT_COOLDOWN_MS);
    const { rows } = await poolOf(this.database).query({
      name: 'shop-detail',
      text: SHOP_DETAIL_SQL,
      values: [shopId, userId, expiryCutoff(), recentOffersCutoff(), cooldownStart],
    });
    const [shop] = await this.nextRuns.withNext(rows);
    if (!shop) throw notFound();

    return {
      ...presentShop(shop),
      menu: shop.menu.map(presentMenuItem),
      session: isOfferActive(shop.offer) ? presentOffer(withDates(shop.offer)) : null,
      next: shop.next,
      listed: shop.listed,
      bookmarked: shop.bookmarked,
      ...cooldownAfterVisit(shop.lastVisit),
      reviewableVisitId: shop.reviewableVisitId,
    };
  }

  // Call it with the shops locked, so that no other change to their reviews is under way.
  // In SQL, so that one statement serves any number of shops and reviews.
  async recomputeRatings(manager, ids) {
    await manager.query(
      `UPDATE shops
       SET (rating_avg, rating_count) = (
         SELECT coalesce(avg(stars), 0), count(*) FROM reviews
         WHERE reviews.shop_id = shops.id AND reviews.id NOT IN (
           SELECT hidden.id FROM visits JOIN reviews hidden ON hidden.visit_id = visits.id
           WHERE visits.shop_id = ANY($1) AND review_hidden_until IS NOT NULL
         )
       )
       WHERE id = ANY($1)`,
      [ids],
    );
  }
}

// In PostgreSQL's JSON a time ends in an offset, where the API's ends in Z.
function withDates(offer) {
  return { ...offer, startedAt: new Date(offer.startedAt), endsAt: new Date(offer.endsAt) };
}
