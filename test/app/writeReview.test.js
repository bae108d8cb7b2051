import { HOUR_MS } from '@hanip/rules';
import {
  ago,
  choosePhotos,
  customer,
  fill,
  fillReview,
  heading,
  launchAtReviewForm,
  launchAtReward,
  launchAtShop,
  launchAtTab,
  photosIn,
  press,
  queryButton,
  records,
  rows,
  savedReviews,
  screen,
  traffic,
  within,
} from './support';

const TEXT = 'The salt bread was still warm.';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('the way to the form', () => {
  test.each([
    ['Reward', launchAtReward, 'Write review'],
    ['History', () => launchAtTab('History'), 'Review'],
    ['Shop Detail', () => launchAtShop(shop), 'Write review'],
  ])('leads from %s after a verified visit', async (_screen, open, buttonName) => {
    records.addVisit(customer, shop);
    await open();

    await press(buttonName);

    expect(heading('Write Review')).toBeOnTheScreen();
  });

  test('check 8: is nowhere on Shop Detail for a user with no visit', async () => {
    records.addVisit(records.addUser(), shop);

    await launchAtShop(shop);

    expect(heading('Corner Cafe')).toBeOnTheScreen();
    expect(queryButton(/review/i)).toBeNull();
  });

  test('is closed by a visit that expired', async () => {
    records.addVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS) });

    await launchAtShop(shop);

    expect(heading('Corner Cafe')).toBeOnTheScreen();
    expect(queryButton(/review/i)).toBeNull();
  });
});

describe('a review written from Shop Detail', () => {
  beforeEach(async () => {
    records.addReview(records.addVisit(records.addUser(), shop), { stars: 5 });
    records.addRedeemedVisit(customer, shop);
    await launchAtShop(shop);
    await press('Write review');
    await fillReview({ stars: 4, text: TEXT });
  });

  test('check 9: appears there with its 4 stars, text and 3 photos', async () => {
    await choosePhotos('bread', 'cup', 'room');

    await press('Submit review');

    const [newest] = screen.getAllByTestId('review-card');
    expect(within(newest).getByText(TEXT)).toBeOnTheScreen();
    expect(within(newest).getByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
    expect(photosIn(newest)).toHaveLength(3);
  });

  test('check 9: updates the average', async () => {
    await press('Submit review');

    expect(rows('rating-summary')).toEqual([['4.5', '2 reviews, all from verified visits']]);
  });
});

describe('the form', () => {
  beforeEach(async () => {
    records.addRedeemedVisit(customer, shop);
    await launchAtReviewForm();
  });

  test('needs stars', async () => {
    await fill('Your review', TEXT);

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a star rating.');
  });

  test.each([
    ['9 characters', 'a'.repeat(9), 'Write at least 10 characters.'],
    ['9 characters amid spaces', `  ${'a'.repeat(9)}  `, 'Write at least 10 characters.'],
    ['1,001 characters', 'a'.repeat(1001), 'Use 1,000 characters or fewer.'],
  ])('faults %s', async (_case, text, message) => {
    await fillReview({ text });

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(traffic.to('POST /reviews')).toEqual([]);
  });

  test.each([
    ['10 characters', 'a'.repeat(10)],
    ['1,000 emoji', '🥐'.repeat(1000)],
  ])('takes %s with no photo', async (_case, text) => {
    await fillReview({ stars: 5, text });

    await press('Submit review');

    expect(savedReviews()).toEqual([{ stars: 5, text, pictures: [] }]);
  });

  test('counts characters as people do', async () => {
    await fill('Your review', '맛있어요 🥐 ');

    expect(screen.getByText('6 / 1,000')).toBeOnTheScreen();
  });
});
