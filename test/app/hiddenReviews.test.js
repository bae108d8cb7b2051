import { customer, launchAtShop, launchAtTab, queryButton, records, screen } from './support';

function hiddenReviewBy(author) {
  const shop = records.addOfferingShop();
  const reviewHiddenUntil = new Date(2099, 1, 7, 12);
  records.addReview(records.addVisit(author, shop, { reviewHiddenUntil }));
  return shop;
}

test("a reader sees only a notice in a hidden review's place", async () => {
  await launchAtShop(hiddenReviewBy(records.addUser()));

  expect(screen.getByTestId('review-card')).toHaveTextContent(
    /This review is hidden until Feb 7, 2099, after a report\.$/,
  );
});

test('History shows its author a notice in place of Edit review', async () => {
  hiddenReviewBy(customer);

  await launchAtTab('History');

  expect(screen.getByText(/Your review is hidden until Feb 7, 2099/)).toBeOnTheScreen();
  expect(queryButton('Edit review')).toBeNull();
});
