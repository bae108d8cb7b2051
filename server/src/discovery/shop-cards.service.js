import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { poolOf } from '../database/pool.js';
import { MAP_SQL } from './map.sql.js';
import { SHOP_CARD_COLUMNS } from './shop-card.sql.js';

@Injectable()
@Dependencies(DataSource)
export class ShopCardsService {
  constructor(database) {
    this.database = database;
  }

  // The busiest call, so it is a prepared statement whose JSON is sent on without being parsed.
  async onMapAsJson({ bbox, category, limit }) {
    const { rows } = await poolOf(this.database).query({
      name: 'map',
      text: MAP_SQL,
      values: [bbox.west, bbox.south, bbox.east, bbox.north, category, limit],
    });
    return rows[0].json;
  }

  bookmarkedBy(userId) {
    return this.database.query(
      `SELECT ${SHOP_CARD_COLUMNS}
       FROM bookmarks
       JOIN shops shop ON shop.id = bookmarks.shop_id
       LEFT JOIN service_sessions offer
         ON offer.shop_id = shop.id AND offer.status = 'active' AND offer.ends_at > now()
       WHERE bookmarks.user_id = $1
       ORDER BY offer.id IS NULL, bookmarks.id DESC`,
      [userId],
    );
  }
}
