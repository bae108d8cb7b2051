import { bodyOf } from './client.js';
import { ringOf, unusedSpot } from './places.js';
import { Shop } from './shop.js';

// What an owner does goes through the API. What the operator does is written directly, since each
// of the operator's commands takes seconds to start.
export function shopFixtures({ database, signedInOwner }) {
  async function region({ name, enabled = true, west, south, east, north }) {
    const polygon = { type: 'MultiPolygon', coordinates: [[ringOf({ west, south, east, north })]] };
    const [inserted] = await database.query(
      `INSERT INTO regions (name, enabled, polygon, west, south, east, north)
       VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id, name`,
      [name, enabled, polygon, west, south, east, north],
    );
    return inserted;
  }

  async function pendingShop({ owner, menuItem, ...changes } = {}) {
    const shopOwner = owner ?? (await signedInOwner());
    const registration = shopOwner.post('/owner/shops', {
      name: 'Corner Cafe',
      category: 'cafe',
      addressText: '12 Wausan-ro, Mapo-gu',
      ...unusedSpot(),
      ...changes,
    });

    const shop = new Shop(shopOwner, await bodyOf(registration));
    shop.menuItem = await shop.addMenuItem(menuItem);
    shop.qrPayload = (await shop.read('/qr')).payload;
    return shop;
  }

  async function approvedShop(changes) {
    const shop = await pendingShop(changes);
    await database.query(
      `UPDATE shops SET status = 'approved', was_approved = true WHERE id = $1`,
      [shop.id],
    );
    return Object.assign(shop, { status: 'approved' });
  }

  async function offeringShop({ offer, ...changes } = {}) {
    const shop = await approvedShop(changes);
    await shop.startOffer(offer);
    return shop;
  }

  async function shopWithQuietHours(slots, changes) {
    const shop = await approvedShop(changes);
    await bodyOf(shop.requestSchedule(slots));
    return shop;
  }

  // Changes the status alone: unlike the operator's decision, it ends no offer and sends no mail.
  function setStatus(shop, status) {
    return database.query('UPDATE shops SET status = $2 WHERE id = $1', [shop.id, status]);
  }

  return { region, pendingShop, approvedShop, offeringShop, shopWithQuietHours, setStatus };
}
