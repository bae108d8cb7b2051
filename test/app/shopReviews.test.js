import { DAY_MS, HOUR_MS } from '@hanip/rules';
import {
  ago,
  button,
  customer,
  launchAtShop,
  photosIn,
  press,
  queryButton,
  records,
  rows,
  screen,
  scrollToEnd,
  server,
  tap,
  traffic,
} from './support';

const FREE_ITEM_LABEL = 'Verified visit · got Americano free';

let shop;

function addReviewBy(author, changes) {
  return records.addReview(records.addRedeemedVisit(author, shop), changes);
}

function someone(displayName = 'Waffle Fan') {
  return records.addUser({ displayName });
}

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe("a shop's reviews", () => {
  test('say so when there are none', async () => {
    await launchAtShop(shop);

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
    expect(rows('rating-summary')).toEqual([]);
  });

  test('come newest first, each saying what its author got free', async () => {
    addReviewBy(someone('Early Bird'), { text: 'The older one.', createdAt: ago(3 * DAY_MS) });
    addReviewBy(someone('Night Owl'), { text: 'The newer one.', createdAt: ago(2 * HOUR_MS) });

    await launchAtShop(shop);

    expect(rows('review-card')).toEqual([
      ['Night Owl', '2 hours ago', 'The newer one.', FREE_ITEM_LABEL],
      ['Early Bird', 'Mar 7', 'The older one.', FREE_ITEM_LABEL],
    ]);
  });

  test('have an average and a count', async () => {
    [5, 4, 4].forEach((stars) => addReviewBy(someone(), { stars }));

    await launchAtShop(shop);

    expect(rows('rating-summary')).toEqual([['4.3', '3 reviews, all from verified visits']]);
  });

  test("show the owner's reply", async () => {
    addReviewBy(someone(), { reply: 'Thank you, come again!' });

    await launchAtShop(shop);

    expect(screen.getByText('Reply from the owner')).toBeOnTheScreen();
    expect(screen.getByText('Thank you, come again!')).toBeOnTheScreen();
  });

  test('show markup and placeholders as the plain text they are', async () => {
    const name = '<b>A & B</b> {{author}} $t(map.title)';
    addReviewBy(someone(name));

    await launchAtShop(shop);

    expect(button(`Report the review by ${name}`)).toBeOnTheScreen();
  });

  test('load more on scroll', async () => {
    addReviewBy(someone(), { text: 'The very first review.' });
    for (let count = 0; count < 20; count += 1) addReviewBy(someone());
    await launchAtShop(shop);

    await scrollToEnd();

    expect(screen.getByText('The very first review.')).toBeOnTheScreen();
  });

  test('show photos as thumbnails', async () => {
    addReviewBy(someone(), { photoKeys: ['cup'] });

    await launchAtShop(shop);

    expect(photosIn(screen.getByTestId('review-card'))).toEqual([`${server.url}/media/cup/thumb`]);
  });

  test("by others can't be edited or deleted", async () => {
    addReviewBy(someone());

    await launchAtShop(shop);

    expect(rows('review-card')).toHaveLength(1);
    expect(queryButton(/(Edit|Delete) review/)).toBeNull();
  });
});

describe('a report', () => {
  beforeEach(async () => {
    const author = someone('Waffle Fan');
    addReviewBy(author, { text: 'An earlier review.' });
    addReviewBy(author, { text: 'Buy cheap followers here.' });
    await launchAtShop(shop);
    await tap(screen.getAllByRole('button', { name: 'Report the review by Waffle Fan' })[0]);
  });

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
    await press('Offensive or abusive', 'radio');
    await press('Hide all reviews by Waffle Fan', 'checkbox');

    await press('Report');

    expect(rows('review-card')).toEqual([]);
  });
});
