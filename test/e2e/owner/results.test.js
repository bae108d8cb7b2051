import { DAY_MS } from '@hanip/rules';
import { inSeoul } from './support/seoul.js';
import { expect, test } from './support/test.js';

const CHARTS_FILE = /\/assets\/Charts-.+\.js$/;

// A regular came ten days ago and again today; a newcomer came today and has yet to collect.
async function shopWithVisits(stack) {
  const shop = await stack.offeringShop({ menuItem: { priceKrw: 4500 } });
  const [regular, newcomer] = await stack.signedInCustomers(2);
  await stack.age.visit(await regular.redeemedVisit(shop), 10 * DAY_MS);
  await shop.noteSpent(await regular.redeemedVisit(shop), 7000);
  await newcomer.visitAndReview(shop, { stars: 4 });
  return shop;
}

async function openWithOneVisit({ center, stack }) {
  const shop = await stack.offeringShop();
  const customer = await stack.signedInCustomer();
  const visit = await customer.visit(shop);
  await center.openShop(shop, '/results');
  return new Date(visit.verifiedAt);
}

function rowWithOneVisit(page, chart) {
  const rows = page.getByRole('table', { name: chart }).getByRole('row');
  return rows
    .filter({ has: page.getByRole('cell', { name: '1', exact: true }) })
    .getByRole('rowheader');
}

test("the totals are the last 7 days'", async ({ center, page, stack }) => {
  await center.openShop(await shopWithVisits(stack), '/results');

  await expect(page.getByRole('term')).toHaveText([
    'visits',
    'new customer',
    'rating',
    'came back',
    'new bookmarks',
  ]);
  await expect(page.getByRole('definition')).toHaveText(['2', '1', '4.0', '1', '0']);
});

test('"30 days" takes in the older visits', async ({ center, page, stack }) => {
  await center.openShop(await shopWithVisits(stack), '/results');

  await center.choose('30 days');

  await expect(page.getByRole('definition')).toHaveText(['3', '2', '4.0', '1', '0']);
  await expect(center.card('Does it pay?')).toContainText('Given away₩9,000');
});

test('sales stand beside the value given away, with how many visits have a figure', async ({
  center,
  stack,
}) => {
  await center.openShop(await shopWithVisits(stack), '/results');

  await expect(center.card('Does it pay?')).toContainText(
    'Given away₩4,500Also spent₩7,000Noted for 1 of 2 visits',
  );
});

test('a visit is charted under its day in Seoul', async ({ center, page, stack }) => {
  const time = await openWithOneVisit({ center, stack });

  const day = time.toLocaleDateString('en', {
    timeZone: 'Asia/Seoul',
    month: 'short',
    day: 'numeric',
  });
  await expect(rowWithOneVisit(page, 'Visits by day')).toHaveText(day);
});

test('a visit is charted under its hour in Seoul', async ({ center, page, stack }) => {
  const time = await openWithOneVisit({ center, stack });

  await expect(rowWithOneVisit(page, 'Visits by hour')).toHaveText(`${inSeoul(time).hour}:00`);
});

test('a period with no visits says so in place of empty charts', async ({
  center,
  page,
  stack,
}) => {
  await center.openShop(await stack.approvedShop(), '/results');

  await expect(page.getByText('No visits in this period')).toBeVisible();
  await expect(center.card('Visits by day')).toBeHidden();
});

test('the chart library is not fetched until Results needs it', async ({ center, page, stack }) => {
  await center.openShop(await shopWithVisits(stack));
  await expect(center.card('On the map now')).toBeVisible();
  const chartsReply = page.waitForResponse(CHARTS_FILE);

  await center.goTo('Results');

  expect((await chartsReply).status()).toBe(200);
});

test('charts that could not be fetched come with a reload', async ({
  center,
  page,
  stack,
  allowInConsole,
}) => {
  allowInConsole('ERR_FAILED');
  allowInConsole('Failed to fetch dynamically imported module');
  await page.route(CHARTS_FILE, (route) => route.abort());
  await openWithOneVisit({ center, stack });
  await expect(center.announced('Check your connection and reload the page.')).toBeVisible();
  await page.unroute(CHARTS_FILE);

  await center.button('Reload').click();

  await expect(center.card('Visits by day')).toBeVisible();
});
