import {
  answerQuestion,
  button,
  customer,
  launchAtShop,
  press,
  records,
  rows,
  screen,
  tap,
  tapPin,
  traffic,
} from './support';

let shop;

async function reportAndHideAuthor() {
  await press('Offensive or abusive', 'radio');
  await press('Hide all reviews by Waffle Fan', 'checkbox');
  await press('Report');
}

beforeEach(async () => {
  shop = records.addOfferingShop();
  const author = records.addUser({ displayName: 'Waffle Fan' });
  records.addReview(records.addVisit(author, shop), { text: 'An earlier review.' });
  records.addReview(records.addVisit(author, shop), { text: 'Buy cheap followers here.' });
  await launchAtShop(shop);
  await tap(screen.getAllByRole('button', { name: 'Report the review by Waffle Fan' })[0]);
});

describe('a report', () => {
  test('needs a reason', async () => {
    await press('Report');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a reason.');
  });

  test('is sent with its reason', async () => {
    await press('Spam or advertising', 'radio');

    await press('Report');

    expect(customer.reports).toMatchObject([{ reason: 'spam' }]);
  });

  test("can't be cancelled once it is on its way", async () => {
    traffic.hold('POST /reviews/:id/report');
    await press('Spam or advertising', 'radio');

    await press('Report');

    expect(button('Cancel')).toBeDisabled();
  });

  test('hides that review', async () => {
    await press('Spam or advertising', 'radio');

    await press('Report');

    expect(screen.getByTestId('review-card')).toHaveTextContent(/An earlier review/);
  });

  test("can hide all of the author's reviews", async () => {
    await reportAndHideAuthor();

    expect(rows('review-card')).toEqual([]);
  });

  test('hides them even if the list then fails to load', async () => {
    traffic.fail('GET /shops/:id/reviews');

    await reportAndHideAuthor();

    expect(rows('review-card')).toEqual([]);
  });

  test("that hides every review doesn't leave the shop saying it has none", async () => {
    await reportAndHideAuthor();

    expect(screen.getByText('No reviews to show')).toBeOnTheScreen();
    expect(screen.queryByText('No reviews yet')).toBeNull();
  });

  test('of a review that was just deleted says that nothing was stored', async () => {
    records.reviews.shift();

    await reportAndHideAuthor();

    expect(screen.getByText(/already deleted.*its author isn't hidden/)).toBeOnTheScreen();
    expect(screen.getByTestId('review-card')).toHaveTextContent(/An earlier review/);
  });
});

describe('an author who is unhidden in Settings', () => {
  beforeEach(async () => {
    await reportAndHideAuthor();
    await press('Back');
    await press('Settings');
    await press('Hidden reviewers');
    await press('Unhide Waffle Fan');
  });

  test('leaves the list', async () => {
    await answerQuestion('Unhide');

    expect(screen.getByText("You haven't hidden anyone")).toBeOnTheScreen();
  });

  test('is read again, but for the review that was reported', async () => {
    await answerQuestion('Unhide');

    await press('Back');
    await press('Back');
    await tapPin(shop);

    expect(screen.getByTestId('review-card')).toHaveTextContent(/An earlier review/);
  });

  test('stays listed when that fails, with the reason', async () => {
    traffic.fail('DELETE /hidden-authors/:id');

    await answerQuestion('Unhide');

    expect(screen.getByText(/^Hanip is unavailable/)).toBeOnTheScreen();
    expect(rows('hidden-author')).toEqual([['Waffle Fan', 'Unhide']]);
  });
});
