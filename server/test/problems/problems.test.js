import { DAY_MS, MAX_PROBLEMS_PER_DAY, PROBLEM_KEPT_YEARS } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { bodyOf } from '../support/client.js';
import { stackForThisFile } from '../support/vitest.js';

const { age, jobs, offeringShop, pendingShop, signedInCustomer } = stackForThisFile();

let shop;
let customer;

beforeEach(async () => {
  shop = await offeringShop();
  customer = await signedInCustomer();
});

const report = (changes) => bodyOf(customer.reportProblem(shop, changes));
const ownReports = async () => (await customer.pagesOf('/problems')).flat();

describe('reporting', () => {
  test("can't name another customer's visit", async () => {
    const visit = await (await signedInCustomer()).visit(shop);

    expect(await customer.reportProblem(shop, { visitId: visit.id })).toBeRefused(404, 'NOT_FOUND');
  });

  test("can't name a shop that was never approved", async () => {
    expect(await customer.reportProblem(await pendingShop())).toBeRefused(404, 'NOT_FOUND');
  });

  test('the same thing twice at once files one report', async () => {
    const [first, second] = await Promise.all([report(), report()]);

    expect(second).toEqual(first);
    expect(await ownReports()).toEqual([first]);
  });

  test('many things at once stops at the daily limit', async () => {
    const texts = Array.from({ length: MAX_PROBLEMS_PER_DAY + 3 }, (_, n) => `Report ${n}`);

    await Promise.all(texts.map((text) => customer.reportProblem(shop, { text })));

    expect(await ownReports()).toHaveLength(MAX_PROBLEMS_PER_DAY);
  });

  test('works again a day after the limit was reached', async () => {
    for (let n = 0; n < MAX_PROBLEMS_PER_DAY; n += 1) await report({ text: `Report ${n}` });
    await age.problemsOf(shop, DAY_MS);

    expect((await customer.reportProblem(shop)).status).toBe(201);
  });
});

test('a report is purged when its time is up, and no sooner', async () => {
  await report({ text: 'Older' });
  await age.problemsOf(shop, 4 * DAY_MS);
  await report({ text: 'Newer' });
  await age.problemsOf(shop, (PROBLEM_KEPT_YEARS * 365 - 1) * DAY_MS);

  await jobs.run('sweep-problems');

  expect(await ownReports()).toMatchObject([{ text: 'Newer' }]);
});
