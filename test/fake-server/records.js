import { randomInt, randomUUID } from 'node:crypto';
import {
  CODE_DIGITS,
  DAY_MS,
  DEFAULT_CENTRE,
  HOUR_MS,
  STAFF_CODE_DIGITS,
  timeAfter,
} from '@hanip/rules';

function randomDigits(length) {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

// Lists are kept newest first.
function insert(rows, fields) {
  const row = { id: randomUUID(), createdAt: new Date(), ...fields };
  rows.unshift(row);
  return row;
}

// All that the server knows. Rows point straight at each other, and a test may change any of them.
export class Records {
  region = { id: randomUUID(), name: 'Mainland', west: 126.5, south: 34.5, east: 129.5, north: 38 };
  contact = { email: 'help@example.com', phone: null };
  users = [];
  // They stay here after their account is deleted.
  bannedUsers = [];
  shops = [];
  visits = [];
  reviews = [];
  // Token to { user, pushToken }.
  signIns = new Map();
  // Email address or phone number to { purpose, code }.
  codes = new Map();
  // Key to { user, bytes }.
  photos = new Map();

  addUser(changes) {
    return insert(this.users, {
      displayName: 'Customer',
      email: `customer${this.users.length + 1}@example.com`,
      phone: null,
      password: randomUUID(),
      notifyEnabled: true,
      nightAlerts: true,
      hasAgreed: true,
      locationUses: [],
      bookmarks: new Set(),
      reports: [],
      problems: [],
      hiddenAuthors: new Set(),
      ...changes,
    });
  }

  // Gives the token.
  signIn(user, token = randomUUID()) {
    this.signIns.set(token, { user, pushToken: null });
    return token;
  }

  endSignInsOf(user) {
    for (const [token, signIn] of this.signIns) {
      if (signIn.user === user) this.signIns.delete(token);
    }
  }

  ban(user) {
    this.bannedUsers.push(user);
    this.endSignInsOf(user);
  }

  addLocationUse(user, purpose) {
    user.locationUses.unshift({ id: randomUUID(), purpose, usedAt: new Date() });
  }

  sendCode(address, purpose) {
    this.codes.set(address, { purpose, code: randomDigits(CODE_DIGITS), triesLeft: 5 });
  }

  addShop(changes) {
    return insert(this.shops, {
      name: 'Corner Cafe',
      owner: { email: `owner${this.shops.length + 1}@example.com` },
      category: 'cafe',
      addressText: '12 Wausan-ro, Mapo-gu',
      phone: null,
      hoursText: null,
      entranceNote: null,
      ...DEFAULT_CENTRE,
      photoKeys: [],
      menu: [{ id: randomUUID(), name: 'Americano', priceKrw: 4500 }],
      secret: randomUUID(),
      wasApproved: true,
      listed: true,
      offer: null,
      next: null,
      ...changes,
    });
  }

  addOfferingShop({ offer, ...changes } = {}) {
    const shop = this.addShop(changes);
    this.startOffer(shop, offer);
    return shop;
  }

  startOffer(shop, { quantity = null, ...changes } = {}) {
    shop.offer = {
      id: randomUUID(),
      shopId: shop.id,
      menuItemId: shop.menu[0].id,
      serviceItemName: shop.menu[0].name,
      priceKrw: shop.menu[0].priceKrw,
      startedAt: new Date(),
      endsAt: timeAfter(new Date(), HOUR_MS),
      status: 'active',
      quantity,
      remaining: quantity,
      ...changes,
    };
  }

  // What the shop's quiet hours will start next. Nothing here starts it.
  planOffer(shop, { startsAt = timeAfter(new Date(), DAY_MS), ...changes } = {}) {
    const [{ name: serviceItemName, priceKrw }] = shop.menu;
    const endsAt = timeAfter(startsAt, 2 * HOUR_MS);
    shop.next = { serviceItemName, priceKrw, startsAt, endsAt, ...changes };
  }

  endOffer(shop) {
    shop.offer.status = 'ended';
  }

  addVisit(user, shop, changes) {
    return insert(this.visits, {
      user,
      shop,
      serviceItemName: shop.offer?.serviceItemName ?? shop.menu[0].name,
      priceKrw: shop.offer?.priceKrw ?? shop.menu[0].priceKrw,
      code: randomDigits(STAFF_CODE_DIGITS),
      status: 'verified',
      verifiedAt: new Date(),
      redeemedAt: null,
      redeemedBy: null,
      reviewRemoved: false,
      reviewHiddenUntil: null,
      ...changes,
    });
  }

  addRedeemedVisit(user, shop, changes) {
    return this.addVisit(user, shop, {
      status: 'redeemed',
      redeemedAt: new Date(),
      redeemedBy: 'customer',
      ...changes,
    });
  }

  // Gives the key.
  addPhoto(user, bytes) {
    const key = randomUUID();
    this.photos.set(key, { user, bytes });
    return key;
  }

  addProblem(user, shop, changes) {
    return insert(user.problems, {
      shopId: shop.id,
      shopName: shop.name,
      visitId: null,
      kind: 'closed',
      text: null,
      answer: null,
      answeredAt: null,
      ...changes,
    });
  }

  addReview(visit, changes) {
    return insert(this.reviews, {
      visit,
      stars: 4,
      text: 'Warm room, kind staff, good coffee.',
      photoKeys: [],
      reply: null,
      edited: false,
      updatedAt: new Date(),
      ...changes,
    });
  }
}
