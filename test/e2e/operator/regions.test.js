import { randomUUID } from 'node:crypto';
import { boxAround, unservedSpot } from '../../../server/test/support/places.js';
import { expect, test } from './support/test.js';

test("a file's preview draws its regions", async ({ desk, page, stack }) => {
  await desk.openAs(await stack.signedInOperator(), '/regions');

  await desk.previewRegion(randomUUID(), unservedSpot());

  await expect(page.getByRole('img', { name: 'Outline of 1 region' })).toBeVisible();
});

test('a region is found by its name', async ({ desk, stack }) => {
  const name = randomUUID();
  await stack.region({ name, ...boxAround(unservedSpot()) });
  await desk.openAs(await stack.signedInOperator(), '/company');

  await desk.search(name);
  await desk.link(name).click();

  await expect(desk.card(name)).toBeVisible();
});

test('an opened region is open to customers', async ({ desk, stack }) => {
  const [name, centre] = [randomUUID(), unservedSpot()];
  const { id } = await stack.region({ name, ...boxAround(centre), enabled: false });
  const customer = await stack.signedInCustomer();
  await desk.openAs(await stack.signedInOperator(), `/regions/${id}`);

  await desk.button('Open…').click();
  await desk.confirm('Open the region');

  await expect(desk.row('Opened the region')).toBeVisible();
  expect(await customer.regionAt(centre)).toEqual({ name, enabled: true });
});

test('closing a region says how many shops it affects', async ({ desk, page, stack }) => {
  const centre = unservedSpot();
  const { id } = await stack.region({ name: randomUUID(), ...boxAround(centre) });
  await stack.approvedShop(centre);
  await desk.openAs(await stack.signedInOperator(), `/regions/${id}`);

  await desk.button('Close…').click();

  await expect(page.getByRole('dialog')).toContainText('Approved shops affected: 1.');
});

test("a file that isn't GeoJSON is refused in words", async ({ allowInConsole, desk, stack }) => {
  allowInConsole('status of 400');
  await desk.openAs(await stack.signedInOperator(), '/regions/import');

  await desk.chooseRegionFile('name,lat,lng');

  await expect(desk.announced("isn't GeoJSON in UTF-8")).toBeVisible();
});
