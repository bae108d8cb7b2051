import { bodyOf } from '../../support/client.js';

export default function shopCalls({ pendingShop }, asOperator) {
  async function photoRemoval() {
    const shop = await pendingShop();
    const key = await shop.owner.uploadedPhoto();
    await shop.change({ photoKeys: [key] });
    return asOperator({ ids: { id: shop.id, key }, body: { reason: 'It shows a customer' } });
  }

  async function decision() {
    const { id } = await pendingShop();
    const call = await asOperator({ ids: { id } });
    const { version } = await bodyOf(call.caller.get(`/operator/shops/${id}`));
    return { ...call, body: { version, reason: 'The address and the position disagree' } };
  }

  return {
    'GET /operator/overview': () => asOperator(),
    'GET /operator/shops': () => asOperator({ query: { state: 'approved', q: 'a', cursor: '' } }),
    'GET /operator/shops/waiting': () => asOperator(),
    'GET /operator/shops/:id': async () => asOperator({ ids: { id: (await pendingShop()).id } }),
    'POST /operator/shops/:id/approve': decision,
    'POST /operator/shops/:id/send-back': decision,
    'POST /operator/shops/:id/suspend': decision,
    'POST /operator/shops/:id/close': decision,
    'POST /operator/shops/:id/photos/:key/remove': photoRemoval,
  };
}
