import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { stackForThisFile } from '../support/vitest.js';

const { offeringShop, signedInCustomer, signedInOperator } = stackForThisFile();

let shop, customer, operator;

beforeEach(async () => {
  shop = await offeringShop();
  [customer, operator] = [await signedInCustomer(), await signedInOperator()];
});

const report = (changes) => bodyOf(customer.reportProblem(shop, changes));
const ownReports = async () => (await customer.pagesOf('/problems')).flat();
const read = (path, query) => bodyOf(operator.get(`/operator/problems${path}`, query));
const answer = ({ id }, text) => operator.post(`/operator/problems/${id}/answer`, { answer: text });

describe('the operator', () => {
  test('sees the visit, and who marked it received', async () => {
    const visit = await customer.visit(shop);
    await shop.handOver(visit).expect(200);

    const { id } = await report({ visitId: visit.id, kind: 'notReceived' });

    expect(await read(`/${id}`)).toMatchObject({
      customer: { id: customer.id },
      visit: { code: visit.code, status: 'redeemed', redeemedBy: 'shop' },
    });
  });

  test("lists one shop's reports, answered or not", async () => {
    const [first, second] = [await report({ text: 'One' }), await report({ text: 'Two' })];
    await answer(first, 'Sorry.');
    await customer.reportProblem(await offeringShop());

    const { items } = await read('', { shopId: shop.id });

    expect(items).toMatchObject([{ id: second.id }, { id: first.id }]);
  });

  test('gets the open reports with the longest wait first', async () => {
    const [first, second] = [await report({ text: 'One' }), await report({ text: 'Two' })];

    const pages = await operator.pagesOf('/operator/problems?state=open');

    expect(pages.flat().slice(-2)).toMatchObject([{ id: first.id }, { id: second.id }]);
  });

  test("answers in the customer's list", async () => {
    await answer(await report(), '<b>Sorry.</b>').expect(204);

    expect(await ownReports()).toMatchObject([{ answer: '<b>Sorry.</b>' }]);
  });

  test('closes a report by answering it', async () => {
    const problem = await report();
    const { count } = await read('/waiting');

    await answer(problem, 'Sorry.');

    expect(await read('/waiting')).toEqual({ count: count - 1 });
    expect((await read('', { shopId: shop.id, state: 'open' })).items).toEqual([]);
    expect((await read('', { shopId: shop.id, state: 'answered' })).items).toHaveLength(1);
  });

  test("can't overwrite a colleague's answer", async () => {
    const problem = await report();
    await answer(problem, 'First');

    expect(await answer(problem, 'Second')).toBeRefused(409, 'ALREADY_ANSWERED');
    expect(await ownReports()).toMatchObject([{ answer: 'First' }]);
  });

  test("still has a deleted account's report, with no link to it", async () => {
    const { id } = await report({ visitId: (await customer.visit(shop)).id, text: 'Locked.' });

    await customer.delete('/me').expect(204);

    expect(await read(`/${id}`)).toMatchObject({ text: 'Locked.', customer: null });
  });
});
