import {
  bookmarkSchema,
  boxCentre,
  mapQuerySchema,
  metresBetween,
  regionCheckSchema,
} from '@hanip/rules';
import { Router } from 'express';
import { activeOfferOf } from '../queries.js';
import { findById, parse } from '../refusals.js';
import { pinReply, shopReply } from '../replies.js';

function isInside({ lat, lng }, { west, south, east, north }) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function shopRoutes(records) {
  const router = Router();
  const pinsOf = (shops) => shops.map((shop) => pinReply(records, shop));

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
    response.json(pinsOf(shops.slice(0, limit)));
  });

  router.get('/shops/:id', ({ user, params }, response) => {
    response.json(shopReply(records, findById(records.shops, params.id), user));
  });

  router.get('/bookmarks', ({ user }, response) => {
    const shops = [...user.bookmarks].reverse();
    const resting = shops.filter((shop) => !activeOfferOf(shop));
    response.json(pinsOf([...shops.filter(activeOfferOf), ...resting]));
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
