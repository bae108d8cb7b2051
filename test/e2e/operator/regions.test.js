import { randomUUID } from 'node:crypto';
import { collection, feature, squareAround } from '../../../server/test/operator/geojson.js';
import { boxAround, unservedSpot } from '../../../server/test/support/places.js';
import { expect, test } from './support/test.js';

test('a region is imported, found and opened', async ({ desk, page, stack }) => {
  const [name, centre] = [randomUUID(), unservedSpot()];
  const file = collection({ ...feature('', squareAround(centre)), properties: { district: name } });
  await desk.openAs(await stack.signedInOperator(), '/regions');

  await desk.link('Import a file').click();
  await desk.chooseRegionFile(file);
  await desk.field('district').check();
  await desk.button('Preview').click();
  await expect(page.getByRole('img', { name: 'Outline of 1 region' })).toBeVisible();
  await desk.button('Import…').click();
  await desk.confirm('Import');
  await expect(desk.heading('Import a file')).toBeHidden();
  await desk.search(name);
  await expect(desk.heading('Search')).toBeVisible();
  await desk.link(name).click();
  await desk.button('Open…').click();
  await desk.confirm('Open the region');

  await expect(desk.row('Opened the region')).toBeVisible();
  const customer = await stack.signedInCustomer();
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
