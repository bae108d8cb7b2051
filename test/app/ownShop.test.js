import {
  customer,
  fillReview,
  launchAtReviewForm,
  launchAtTab,
  press,
  pullToRefresh,
  queryButton,
  records,
  screen,
} from './support';

let shop;

beforeEach(() => {
  shop = records.addShop();
  records.addVisit(customer, shop);
});

test("History offers no review of the customer's own shop", async () => {
  shop.owner.email = customer.email;

  await launchAtTab('History');

  expect(screen.getByTestId('visit-card')).toBeOnTheScreen();
  expect(queryButton('Review')).toBeNull();
});

test("a draft for a shop that has become the customer's own says so on opening", async () => {
  await launchAtReviewForm();
  await fillReview();
  await press('Back');
  shop.owner.email = customer.email;
  await pullToRefresh();

  await press('View draft');

  expect(screen.getByRole('alert')).toHaveTextContent(/owner has your email address/);
});
