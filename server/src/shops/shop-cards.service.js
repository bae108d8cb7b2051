import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { NextRunsService } from '../offers/next-runs.service.js';
import { OFFERING_NOW, recentOffersCutoff } from '../offers/offer.entity.js';
import { scheduleColumn } from '../offers/schedule.sql.js';
import { SHOP_CARD_COLUMNS } from './shop-card.sql.js';
import { LISTED } from './shop.entity.js';

// In SQL, so that the lists and the map share one definition of a shop's card. The subquery hides
// the number of ids from the planner, which for hundreds would read every live offer.
const CARDS_SQL = `
  SELECT ${SHOP_CARD_COLUMNS},
    ${LISTED} AS listed,
    EXISTS (SELECT FROM bookmarks WHERE user_id = $2 AND shop_id = shop.id) AS bookmarked,
    ${scheduleColumn('$3')}
  FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS wanted (id, position)
  JOIN shops shop USING (id)
  LEFT JOIN service_sessions offer ON offer.shop_id = shop.id AND ${OFFERING_NOW}
  ORDER BY wanted.position`;

// Shops as Bookmarks and Search list them, whether or not they are offering.
@Injectable()
@Dependencies(DataSource, NextRunsService)
export class ShopCardsService {
  constructor(database, nextRuns) {
    this.database = database;
    this.nextRuns = nextRuns;
  }

  // Gives the cards in the order of the ids.
  async findAll(userId, shopIds) {
    const shops = await this.database.query(CARDS_SQL, [shopIds, userId, recentOffersCutoff()]);
    return this.nextRuns.withNext(shops);
  }
}
