import { bodyOf } from '../support/client.js';

export const REASON = 'The address and the position disagree.';

// What an operator does on a shop's page of the console.
export function shopDecisions({ signedInOperator }) {
  // Opens the shop, and gives a way to decide on it as it was then.
  async function look(shop) {
    const operator = await signedInOperator();
    const path = `/operator/shops/${shop.id}`;
    const { version } = await bodyOf(operator.get(path));
    return (decision, form) =>
      operator.post(`${path}/${decision}`, { version, reason: REASON, ...form });
  }

  async function decide(shop, decision) {
    const send = await look(shop);
    await send(decision).expect(204);
  }

  return { look, decide };
}
