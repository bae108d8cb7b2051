import { LATER_PAGE } from '../../properties/support/customer-calls.js';
import { caseOf } from '../../support/moderation.js';

export default function reviewCalls({ offeringShop, signedInCustomer }, asOperator) {
  async function ofReview() {
    const author = await signedInCustomer();
    const { id } = await author.visitAndReview(await offeringShop());
    return asOperator({ ids: { id } });
  }

  async function decision() {
    const call = await ofReview();
    const { version } = await caseOf(call.caller, call.ids);
    return { ...call, body: { version, reason: 'It names a member of staff' } };
  }

  return {
    'GET /operator/reviews': async () => {
      const shopId = (await offeringShop()).id;
      return asOperator({ query: { ...LATER_PAGE.query, state: 'hidden', q: 'coffee', shopId } });
    },
    'GET /operator/reviews/waiting': () => asOperator(),
    'GET /operator/reviews/:id': ofReview,
    'GET /operator/reviews/:id/photos': ofReview,
    'POST /operator/reviews/:id/keep': decision,
    'POST /operator/reviews/:id/remove': decision,
    'POST /operator/reviews/:id/remove-reply': decision,
    'POST /operator/reviews/:id/hide': decision,
    'POST /operator/reviews/:id/unhide': decision,
  };
}
