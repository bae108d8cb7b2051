import { bodyOf } from '../../support/client.js';

export default function accountCalls({ signedInCustomer }, asOperator) {
  const withReason = { body: { reason: 'Asked for by mail' } };
  const firstPage = { query: { cursor: '' } };

  async function ofAccount(parts) {
    const { id } = await signedInCustomer();
    return asOperator({ ids: { id }, ...parts });
  }

  async function ofBannedAccount() {
    const call = await ofAccount(withReason);
    await bodyOf(call.caller.post(`/operator/accounts/${call.ids.id}/ban`, call.body));
    return call;
  }

  return {
    'GET /operator/accounts': () => asOperator({ query: { show: 'owner', q: 'a', cursor: '' } }),
    'GET /operator/accounts/:id': () => ofAccount(),
    'GET /operator/accounts/:id/visits': () => ofAccount(firstPage),
    'GET /operator/accounts/:id/reviews': () => ofAccount(firstPage),
    'GET /operator/accounts/:id/shops': () => ofAccount(firstPage),
    'GET /operator/accounts/:id/export': () => ofAccount(),
    'POST /operator/accounts/:id/ban': () => ofAccount(withReason),
    'POST /operator/accounts/:id/lift': ofBannedAccount,
    'POST /operator/accounts/:id/delete': () => ofAccount(withReason),
  };
}
