import { fire, heading, launchAtShop, photosIn, press, records, screen, server } from './support';

const FAILURE = "This photo didn't load.";

function failToLoad(label) {
  return fire(screen.getByLabelText(label), 'error', { nativeEvent: { error: 'Timed out' } });
}

beforeEach(async () => {
  const shop = records.addOfferingShop();
  records.addReview(records.addVisit(records.addUser(), shop), { photoKeys: ['bread', 'cup'] });
  await launchAtShop(shop);
  await press('Open photo 2 of 2');
});

test('opens at the photo that was pressed, at full size', () => {
  expect(heading('Photo 2 of 2')).toBeOnTheScreen();
  expect(photosIn(screen.root)).toContain(`${server.url}/media/cup`);
});

test('says so when the photo fails to load', async () => {
  await failToLoad('Photo 2 of 2');

  expect(screen.getByText(FAILURE)).toBeOnTheScreen();
});

test('says nothing of a failed photo that is out of view', async () => {
  await failToLoad('Photo 1 of 2');

  expect(screen.queryByText(FAILURE)).toBeNull();
});

test('loads a failed photo again when asked', async () => {
  await failToLoad('Photo 2 of 2');

  await press('Try again');

  expect(photosIn(screen.root)).toContain(`${server.url}/media/cup`);
  expect(screen.queryByText(FAILURE)).toBeNull();
});
