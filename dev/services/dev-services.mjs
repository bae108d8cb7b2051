import { once } from 'node:events';
import { formatQrPayload } from '@hanip/rules';
import cors from 'cors';
import express from 'express';
import QRCode from 'qrcode';
import { createRelay } from './relay.mjs';

// A small server beside the API. It gives the dev app what a real phone gets from the world around
// it: the shops' positions, the codes on their counters, and alerts. Gives the listening server.
export async function startDevServices({ host, port, origins, database, getApiPort, customer }) {
  async function sendSetup(request, response) {
    response.json({ apiPort: getApiPort(), customer, shops: await listShops(database) });
  }

  async function sendQrCode(request, response) {
    const shops = await listShops(database);
    const shop = shops.find(({ id }) => id === request.params.shopId);
    if (!shop) return response.sendStatus(404);

    const picture = await QRCode.toString(shop.qrPayload, { type: 'svg', width: 480 });
    return response.type('svg').send(picture);
  }

  const server = express()
    .use(cors({ origin: origins }), createRelay())
    .get('/setup', sendSetup)
    .get('/qr/:shopId', sendQrCode)
    .listen(port, host);
  await once(server, 'listening');
  return server;
}

async function listShops(database) {
  const shops = await database.query(`
    SELECT shops.id, shops.name, shops.lat, shops.lng, shop_qrs.secret,
      offers.service_item_name AS "serviceItemName"
    FROM shops
    JOIN shop_qrs ON shop_qrs.shop_id = shops.id
    LEFT JOIN service_sessions AS offers
      ON offers.shop_id = shops.id AND offers.status = 'active' AND offers.ends_at > now()
    WHERE shops.was_approved
    ORDER BY shops.created_at`);

  return shops.map(({ secret, ...shop }) => ({
    ...shop,
    qrPayload: formatQrPayload({ shopId: shop.id, secret }),
  }));
}
