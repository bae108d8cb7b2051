import {
  bookmarkSchema,
  boxCentre,
  mapQuerySchema,
  metresBetween,
  regionCheckSchema,
  searchQuerySchema,
  upcomingAround,
  upcomingQuerySchema,
} from '@hanip/rules';
import { Router } from 'express';
import { activeOfferOf, pageOf } from '../queries.js';
import { findById, parse } from '../refusals.js';
import { cardReply, pinReply, shopReply } from '../replies.js';

function isInside({ lat, lng }, { west, south, east, north }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

// Ignores only case and spaces. The real server's tests cover accents and Hangul.
function matches({ name, serviceItemName, next }, typed) {
  const plain = (text) => (text ?? '').toLowerCase().replaceAll(' ', '');
  return [name, serviceItemName, next?.serviceItemName].some((text) =>
    plain(text).includes(plain(typed)),
  );
}

export function shopRoutes(records) {
  const router = Router();
  const cardsOf = (shops, user) => shops.map((shop) => cardReply(records, shop, user));

  router.get('/regions/check', ({ query }, response) => {
    const enabled = isInside(parse(regionCheckSchema, query), records.region);
    response.json({ enabled, name: enabled ? records.region.name : null });
  });

  router.get('/shops', ({ query }, response) => {
    const { bbox, limit, category } = parse(mapQuerySchema, query);
    const centre = boxCentre(bbox);
    const shops = records.shops
      .filter((shop) => activeOfferOf(shop) && isInside(shop, bbox))
      .filter((shop) => !category || shop.category === category)
      .sort((a, b) => metresBetween(centre, a) - metresBetween(centre, b));
    response.json(shops.slice(0, limit).map((shop) => pinReply(records, shop)));
  });

  router.get('/shops/search', ({ user, query }, response) => {
    const { q, ...point } = parse(searchQuerySchema, query);
    const cards = cardsOf(records.shops, user)
      .filter((card) => card.listed && matches(card, q))
      .sort((a, b) => metresBetween(point, a) - metresBetween(point, b));
    response.json(pageOf(cards, query.cursor));
  });

  router.get('/shops/upcoming', ({ user, query }, response) => {
    response.json(upcomingAround(parse(upcomingQuerySchema, query), cardsOf(records.shops, user)));
  });

  router.get('/shops/:id', ({ user, params }, response) => {
    response.json(shopReply(records, findById(records.shops, params.id), user));
  });

  router.get('/bookmarks', ({ user }, response) => {
    const shops = [...user.bookmarks].reverse();
    const resting = shops.filter((shop) => !activeOfferOf(shop));
    response.json(cardsOf([...shops.filter(activeOfferOf), ...resting], user));
  });

  router.post('/bookmarks', ({ user, body }, response) => {
    user.bookmarks.add(findById(records.shops, parse(bookmarkSchema, body).shopId));
    response.sendStatus(204);
  });

  router.delete('/bookmarks', ({ user, query }, response) => {
    const { shopId } = parse(bookmarkSchema, query);
    user.bookmarks.delete(records.shops.find((shop) => shop.id === shopId));
    response.sendStatus(204);
  });

  return router;
}
