import { HOUR_MS } from '@hanip/rules';
import { expect, test } from './support/test.js';

function arrivals(center) {
  return center.card('At the counter').getByRole('listitem');
}

async function openWithNoArrivals({ center, stack }, changes) {
  const shop = await stack.offeringShop(changes);
  await center.openShop(shop);
  await expect(center.card('At the counter')).toContainText('No visitors yet');
  return { shop, customer: await stack.signedInCustomer({ displayName: 'Latte fan' }) };
}

test('the socket brings a first visitor to the screen, with their code', async ({
  center,
  stack,
}) => {
  await center.stopPolling();
  const { shop, customer } = await openWithNoArrivals({ center, stack });

  const visit = await customer.visit(shop);

  await expect(arrivals(center)).toContainText([`${visit.code}Latte fanJust now · first visit`]);
});

test('a visitor still appears when the socket never connects', async ({ center, stack }) => {
  await center.cutSocket();
  const { shop, customer } = await openWithNoArrivals({ center, stack });

  const visit = await customer.visit(shop);

  await expect(arrivals(center)).toContainText([visit.code]);
});

test('an arrival is announced to screen readers', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });

  const { code } = await customer.visit(shop);

  await expect(center.announced(`A customer is waiting with code ${code}.`)).toBeAttached();
});

test('an arrival counts against the quantity', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals(
    { center, stack },
    { offer: { quantity: 10 } },
  );

  await customer.visit(shop);

  await expect(center.card('On the map now')).toContainText('9 of 10 left');
});

test('whoever takes the last item stays in view, with the item they are owed', async ({
  center,
  stack,
}) => {
  const { shop, customer } = await openWithNoArrivals(
    { center, stack },
    { offer: { quantity: 1 } },
  );

  await customer.visit(shop);

  await expect(center.card('On the map now')).toBeHidden();
  await expect(arrivals(center).filter({ hasText: 'Americano' })).toBeInViewport({ ratio: 1 });
});

test('"Handed over" redeems the visit for the customer too', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  const visit = await customer.visit(shop);

  await center.button('Handed over').click();

  await expect(arrivals(center)).toContainText(['Redeemed']);
  expect((await customer.get(`/visits/${visit.id}`)).body.status).toBe('redeemed');
});

test('"Handed over" stays put when another customer arrives', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  const newcomer = await stack.signedInCustomer();
  await customer.visit(shop);
  const button = arrivals(center).filter({ hasText: 'Latte fan' }).getByRole('button');
  const place = await button.boundingBox();

  await newcomer.visit(shop);

  await expect(arrivals(center)).toHaveCount(2);
  expect(await button.boundingBox()).toEqual(place);
});

test('"Handed over" pauses for a moment as the queue changes', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  await customer.visit(shop);
  const button = arrivals(center).filter({ hasText: 'Latte fan' }).getByRole('button');
  await expect(button).toBeEnabled();
  // The page records each state, because a slow test could miss a pause of one second.
  const disabledStates = await button.evaluateHandle((element) => {
    const states = [];
    const observer = new MutationObserver(() => states.push(element.disabled));
    observer.observe(element, { attributeFilter: ['disabled'] });
    return states;
  });

  await (await stack.signedInCustomer()).visit(shop);

  await expect.poll(() => disabledStates.jsonValue()).toEqual([true, false]);
});

test('"Handed over" stays put when the customer above marks their own item received', async ({
  center,
  stack,
}) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  const visit = await customer.visit(shop);
  await (await stack.signedInCustomer()).visit(shop);
  const button = arrivals(center).nth(1).getByRole('button');
  const place = await button.boundingBox();

  await customer.patch(`/visits/${visit.id}/redeem`).expect(200);

  await expect(arrivals(center).first()).toContainText('Marked by the customer');
  expect(await button.boundingBox()).toEqual(place);
});

test("a hand-over and its noted sale leave the next customer's button in place", async ({
  center,
  stack,
}) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  const { code } = await customer.visit(shop);
  await (await stack.signedInCustomer()).visit(shop);
  const [first, second] = [0, 1].map((index) => arrivals(center).nth(index).getByRole('button'));
  // Measured from the top of the page, since Playwright may scroll while it waits to click.
  const topOnPage = (element) => element.getBoundingClientRect().top + window.scrollY;
  const top = await second.evaluate(topOnPage);

  await first.click();
  await center.button(/Add sale/).click();
  await center.fill({ [`Also spent by ${code}`]: '12000' });
  await center.button('Save').click();

  await expect(first).toContainText('₩12,000');
  expect(await second.evaluate(topOnPage)).toBe(top);
});

test("a noted sale shows in its customer's row", async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  const { code } = await customer.redeemedVisit(shop);

  await center.button(/Add sale/).click();
  await center.fill({ [`Also spent by ${code}`]: '12000원' });
  await center.button('Save').click();

  await expect(arrivals(center)).toContainText(['₩12,000']);
});

test('a redeemed visit says when it was marked, and by whom', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });

  await customer.redeemedVisit(shop);

  await expect(arrivals(center)).toContainText([/Redeemed at \d+:\d\d.* · Marked by the customer/]);
});

test("in large text, a served customer's name keeps to one line", async ({
  center,
  page,
  stack,
}) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer({ displayName: 'Latte fan' });
  await customer.redeemedVisit(shop);
  await center.openShop(shop);

  await center.setTextSize(22);

  const { height } = await page.getByText('Latte fan').boundingBox();
  expect(height).toBeLessThan(2 * 22);
});

test('a reward left for two hours shows as expired', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  await stack.age.visit(await customer.visit(shop), 2 * HOUR_MS);

  await center.openShop(shop);

  await expect(arrivals(center)).toContainText(['Expired']);
  await expect(center.button('Handed over')).toBeHidden();
});

test('a returning customer shows which visit this is', async ({ center, stack }) => {
  const { shop, customer } = await openWithNoArrivals({ center, stack });
  await stack.age.visit(await customer.redeemedVisit(shop), 7 * HOUR_MS);

  await customer.visit(shop);

  await expect(arrivals(center)).toContainText(['2nd visit', 'first visit']);
});

test('a customer still owed an item stays listed behind a page of served ones', async ({
  center,
  stack,
}) => {
  const shop = await stack.offeringShop();
  const [patient, ...others] = await stack.signedInCustomers(22);
  const { code } = await patient.visit(shop);
  for (const customer of others) await customer.redeemedVisit(shop);

  await center.openShop(shop);

  await expect(center.button('Handed over')).toHaveAccessibleDescription(code);
  await expect(arrivals(center)).toHaveCount(5);
});

test('"Show more" reaches back through earlier visits', async ({ center, stack }) => {
  const shop = await stack.offeringShop();
  for (const customer of await stack.signedInCustomers(21)) {
    await stack.age.visit(await customer.visit(shop), 3 * HOUR_MS);
  }
  await center.openShop(shop);

  await center.button('Show more').click();
  await expect(arrivals(center)).toHaveCount(20);
  await center.button('Show more').click();

  await expect(arrivals(center)).toHaveCount(21);
});
