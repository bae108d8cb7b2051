import { randomUUID } from 'node:crypto';
import { DEFAULT_CENTRE } from '@hanip/rules';
import { AGREEING_TO_ALL } from '../../support/account-fixtures.js';
import { bboxAround } from '../../support/places.js';

export const LATER_PAGE = { query: { cursor: `${Date.now()}_${randomUUID()}` } };

// For each of the customers' routes: sets up and gives a call that would succeed.
export function customerCalls({ offeringShop, signedInCustomer }) {
  const plain = (parts) => async () => ({ caller: await signedInCustomer(), ...parts });

  const atShop = (partsFor) => async () => {
    const caller = await signedInCustomer();
    return { caller, ...(await partsFor(await offeringShop(), caller)) };
  };
  const ofVisit = atShop(async (shop, caller) => ({ ids: { id: (await caller.visit(shop)).id } }));

  async function reviewForm(caller) {
    return { stars: 5, text: 'Well worth the walk.', photoKeys: [await caller.uploadedPhoto()] };
  }

  return {
    'DELETE /me': plain(),
    'POST /me/agreements': plain({ body: AGREEING_TO_ALL }),
    'POST /location-uses': plain(),
    'GET /location-uses': plain(LATER_PAGE),
    'PUT /push-token': plain({ body: { token: 'a-phone', platform: 'ios' } }),
    'GET /regions/check': plain({ query: DEFAULT_CENTRE }),
    'GET /shops': plain({
      query: { bbox: bboxAround(DEFAULT_CENTRE), limit: 200, category: 'cafe' },
    }),
    'GET /shops/search': plain({
      query: { ...DEFAULT_CENTRE, q: encodeURIComponent('카페'), cursor: `0.001_${randomUUID()}` },
    }),
    'GET /shops/upcoming': plain({ query: DEFAULT_CENTRE }),
    'GET /shops/:id': atShop(({ id }) => ({ ids: { id } })),
    'GET /shops/:id/reviews': atShop(({ id }) => ({ ids: { id }, ...LATER_PAGE })),
    'GET /bookmarks': plain(),
    'POST /bookmarks': atShop(({ id }) => ({ body: { shopId: id } })),
    'DELETE /bookmarks': atShop(({ id }) => ({ query: { shopId: id } })),
    'POST /visits': atShop(({ id, qrPayload, lat, lng }) => ({
      body: { shopId: id, qrPayload, lat, lng, accuracy: 10 },
    })),
    'GET /visits': plain(LATER_PAGE),
    'GET /visits/summary': plain(),
    'GET /visits/:id': ofVisit,
    'PATCH /visits/:id/redeem': ofVisit,
    'GET /contact': plain(),
    'GET /problems': plain(LATER_PAGE),
    'POST /problems': atShop(async (shop, caller) => {
      const visit = await caller.visit(shop);
      return { body: { shopId: shop.id, visitId: visit.id, kind: 'other', text: 'It was cold.' } };
    }),
    'POST /reviews': atShop(async (shop, caller) => {
      const visit = await caller.visit(shop);
      return { body: { visitId: visit.id, ...(await reviewForm(caller)) } };
    }),
    'PATCH /reviews/:id': atShop(async (shop, caller) => {
      const { id } = await caller.visitAndReview(shop);
      return { ids: { id }, body: await reviewForm(caller) };
    }),
    'DELETE /reviews/:id': atShop(async (shop, caller) => {
      const { id } = await caller.visitAndReview(shop);
      return { ids: { id } };
    }),
    'POST /reviews/:id/report': atShop(async (shop) => {
      const author = await signedInCustomer();
      const { id } = await author.visitAndReview(shop);
      return { ids: { id }, body: { reason: 'spam', hideAuthor: true } };
    }),
    'GET /hidden-authors': plain(),
    'DELETE /hidden-authors/:id': plain({ ids: { id: randomUUID() } }),
  };
}
