import { DAY_MS, REVIEW_HIDDEN_DAYS, timeAfter } from '@hanip/rules';
import { afterAll, beforeAll } from 'vitest';
import { Client, bodyOf } from '../../server/test/support/client.js';
import { Customer } from '../../server/test/support/customer.js';
import { decideOn } from '../../server/test/support/moderation.js';
import { jpeg } from '../../server/test/support/photos.js';
import { unusedSpot } from '../../server/test/support/places.js';
import { stackForThisFile } from '../../server/test/support/vitest.js';
import { FakeServer } from '../fake-server/index.js';
import { qrPayloadOf } from '../fake-server/queries.js';
import { findById } from '../fake-server/refusals.js';

function realServer() {
  const { guest, signedInCustomer, signedInOperator, withToken, offeringShop, inbox, age } =
    stackForThisFile();

  return {
    name: 'real',
    guest,
    signedInCustomer,
    withToken,
    offeringShop,
    codeSentTo: (address) => inbox.nextCodeFor(address),
    async ban({ id }) {
      const operator = await signedInOperator();
      await bodyOf(operator.post(`/operator/accounts/${id}/ban`, { reason: 'Abuse' }));
    },
    endOffer: (shop) => shop.endOffer(),
    planOffer(shop) {
      const inThreeDays = (new Date().getDay() + 3) % 7;
      return bodyOf(shop.requestSchedule([{ weekday: inThreeDays, start: '15:00', end: '17:00' }]));
    },
    ageVisit: (visit, milliseconds) => age.visit(visit, milliseconds),
    async addShopPhoto(shop) {
      const key = await shop.owner.uploadedPhoto();
      await shop.change({ photoKeys: [key] });
      return key;
    },
    async addItemPhoto(shop) {
      const photoKey = await shop.owner.uploadedPhoto();
      await bodyOf(shop.owner.patch(shop.menuItemPath, { photoKey }));
      return photoKey;
    },
    hideReview: async (review) => decideOn(await signedInOperator(), review, 'hide'),
    replyTo: (review, shop, text) => bodyOf(shop.replyTo(review, text)),
  };
}

function fakeServer() {
  const server = new FakeServer();
  const { records, live } = server;
  beforeAll(() => server.start());
  afterAll(() => server.stop());

  return {
    name: 'fake',
    guest: new Client(server),
    signedInCustomer(changes) {
      const user = records.addUser(changes);
      const { id, email, password } = user;
      return new Customer(server, { id, email, password, token: records.signIn(user) });
    },
    withToken: (token) => new Customer(server, { token }),
    offeringShop(changes) {
      const shop = records.addOfferingShop({ ...unusedSpot(), ...changes });
      return Object.assign(shop, { qrPayload: qrPayloadOf(shop), menuItem: shop.menu[0] });
    },
    codeSentTo: (address) => records.codes.get(address).code,
    ban: ({ id }) => records.ban(findById(records.users, id)),
    endOffer(shop) {
      records.endOffer(shop);
      live.announceOfferOf(shop);
    },
    planOffer: (shop) => records.planOffer(shop),
    ageVisit({ id }, milliseconds) {
      const visit = findById(records.visits, id);
      visit.verifiedAt = new Date(visit.verifiedAt - milliseconds);
    },
    async addShopPhoto(shop) {
      shop.photoKeys = [records.addPhoto(null, await jpeg())];
      return shop.photoKeys[0];
    },
    async addItemPhoto({ menuItem }) {
      menuItem.photoKey = records.addPhoto(null, await jpeg());
      return menuItem.photoKey;
    },
    hideReview({ visitId }) {
      const until = timeAfter(new Date(), REVIEW_HIDDEN_DAYS * DAY_MS);
      findById(records.visits, visitId).reviewHiddenUntil = until;
    },
    replyTo({ id }, _shop, text) {
      findById(records.reviews, id).reply = text;
    },
  };
}

// Both servers, each with the same ways to arrange what no call of the phone's can.
export function bothServers() {
  return [fakeServer(), realServer()];
}
