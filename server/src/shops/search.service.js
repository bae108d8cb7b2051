import { MAX_UPCOMING_SHOPS, upcomingAround } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { FIRST_PAGE, PAGE_SIZE } from '../database/pages.js';
import {
  ALL_MATCHES_SQL,
  MATCHING_TEXTS_SQL,
  NEARBY_MATCHES_SQL,
  NEAREST_SQL,
  UPCOMING_SQL,
} from './search.sql.js';
import { ShopCardsService } from './shop-cards.service.js';

// SQL chooses candidates, and some drop out once their next offer is known. So a list starts with
// a few more than it needs, and starts over with several times as many if too few are left.
const SPARE_CANDIDATES = 5;
const GROWTH = 3;

const BEFORE_ALL = { distance: -1, id: FIRST_PAGE.cursorId };

@Injectable()
@Dependencies(DataSource, ShopCardsService)
export class SearchService {
  constructor(database, cards) {
    this.database = database;
    this.cards = cards;
  }

  async findPage(userId, query, cursor = BEFORE_ALL) {
    for (let limit = PAGE_SIZE + SPARE_CANDIDATES; ; limit *= GROWTH) {
      const candidates = await this.findCandidates(query, cursor, limit);
      const cards = await this.cards.findAll(userId, idsOf(candidates));
      const matches = query.q ? await this.keepMatching(cards, query.q) : cards;

      if (matches.length > PAGE_SIZE) {
        const items = matches.slice(0, PAGE_SIZE);
        const last = candidates.find(({ id }) => id === items.at(-1).id);
        return { items, nextCursor: `${last.distance}_${last.id}` };
      }
      if (candidates.length < limit) return { items: matches, nextCursor: null };
    }
  }

  async findCandidates({ lat, lng, q }, cursor, limit) {
    const values = [lng, lat, cursor.distance, cursor.id, limit];
    if (!q) return this.database.query(NEAREST_SQL, values);

    const nearby = await this.database.query(NEARBY_MATCHES_SQL, [...values, q]);
    return nearby.length === limit ? nearby : this.database.query(ALL_MATCHES_SQL, [...values, q]);
  }

  async keepMatching(cards, typed) {
    const textsOf = (card) => [card.name, card.serviceItemName, card.next?.serviceItemName];
    const rows = await this.database.query(MATCHING_TEXTS_SQL, [cards.flatMap(textsOf), typed]);
    const matching = new Set(rows.map(({ text }) => text));
    return cards.filter((card) => textsOf(card).some((text) => matching.has(text)));
  }

  async findUpcoming(userId, { lat, lng }) {
    for (let limit = MAX_UPCOMING_SHOPS + SPARE_CANDIDATES; ; limit *= GROWTH) {
      const now = new Date();
      const candidates = await this.database.query(UPCOMING_SQL, [lng, lat, now, limit]);
      const cards = await this.cards.findAll(userId, idsOf(candidates));
      const soonest = upcomingAround({ lat, lng }, cards, now);
      if (candidates.length < limit) return soonest;

      // The list is complete once no shop that was left out could start before its last.
      const last = soonest[MAX_UPCOMING_SHOPS - 1];
      const othersNotBefore = Math.max(candidates.at(-1).notBefore, new Date());
      if (last && last.next.startsAt <= othersNotBefore) return soonest;
    }
  }
}

function idsOf(shops) {
  return shops.map(({ id }) => id);
}
