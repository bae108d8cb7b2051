import { MAX_PROBLEMS_PER_DAY } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { aTime, anId, expectRefusal, expectReply } from './matchers.js';
import { bothServers } from './servers.js';

describe.each(bothServers())('the $name server', (server) => {
  const { signedInCustomer, offeringShop } = server;
  let shop;
  let customer;

  beforeEach(async () => {
    shop = await offeringShop();
    customer = await signedInCustomer();
  });

  test('gives an address to write to before the company is filled in', async () => {
    const email = expect.stringContaining('@');

    expectReply(await customer.get('/contact'), 200, { email, phone: null });
  });

  test('takes a report of a problem', async () => {
    const visit = await customer.visit(shop);
    const form = { visitId: visit.id, kind: 'notReceived', text: 'They had run out.' };

    expectReply(await customer.reportProblem(shop, form), 201, {
      ...form,
      id: anId,
      shopId: shop.id,
      shopName: shop.name,
      answer: null,
      createdAt: aTime,
      answeredAt: null,
    });
  });

  test("lists only the caller's reports", async () => {
    await (await signedInCustomer()).reportProblem(shop);
    const { body: problem } = await customer.reportProblem(shop);

    expectReply(await customer.get('/problems'), 200, { items: [problem], nextCursor: null });
  });

  test('files a repeated report once', async () => {
    const { body: problem } = await customer.reportProblem(shop);

    await customer.reportProblem(shop, { text: ' ' }).expect(201);

    expectReply(await customer.get('/problems'), 200, { items: [problem], nextCursor: null });
  });

  test('refuses a visit to another shop', async () => {
    const visit = await customer.visit(await offeringShop());

    expectRefusal(await customer.reportProblem(shop, { visitId: visit.id }), 404, 'NOT_FOUND');
  });

  test("refuses a report past the day's limit", async () => {
    for (let n = 0; n < MAX_PROBLEMS_PER_DAY; n += 1) {
      await customer.reportProblem(shop, { text: `Report ${n}` }).expect(201);
    }

    expectRefusal(await customer.reportProblem(shop), 429, 'RATE_LIMITED', {
      retryAfterSeconds: expect.any(Number),
      reason: 'dailyProblems',
    });
  });
});
