import {
  customer,
  launchAtReviewForm,
  launchAtShop,
  phone,
  press,
  records,
  screen,
  server,
} from './support';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
  records.addVisit(customer, shop);
  records.addReview(records.addVisit(records.addUser(), shop));
});

test.each([
  ['Shop Detail', () => launchAtShop(shop)],
  ['Write Review', launchAtReviewForm],
])('%s links to the review rules', async (_screen, open) => {
  await open();

  await press('Review rules');

  expect(phone.device.links.openPage).toHaveBeenCalledWith(`${server.url}/terms#reviews`);
});

test('says so when the browser will not open', async () => {
  phone.device.links.openPage.mockRejectedValue(new Error('No browser'));
  await launchAtShop(shop);

  await press('Review rules');

  expect(screen.getByText("Your browser couldn't be opened.")).toBeOnTheScreen();
});
