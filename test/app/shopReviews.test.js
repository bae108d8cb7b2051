import { DAY_MS, HOUR_MS } from '@hanip/rules';
import {
  ago,
  announceOfferOf,
  button,
  launchAtShop,
  photosIn,
  press,
  queryButton,
  records,
  rows,
  screen,
  scrollToEnd,
  server,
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
      ['Night Owl', '2 hours ago', FREE_ITEM_LABEL, 'The newer one.'],
      ['Early Bird', 'Mar 7', FREE_ITEM_LABEL, 'The older one.'],
    ]);
  });

  test("say that the item was offered, if it wasn't collected", async () => {
    records.addReview(records.addVisit(someone(), shop), { text: 'They refused to give it.' });

    await launchAtShop(shop);

    expect(screen.getByText('Verified visit · was offered Americano free')).toBeOnTheScreen();
  });

  test.each([
    ['text', '990 line breaks', `a${'\n'.repeat(990)}b`, 'a…'],
    ['text', '1,000 emoji', '🥐'.repeat(1000), `${'🥐'.repeat(200)}…`],
    ['reply', '990 line breaks', `a${'\n'.repeat(990)}b`, 'a…'],
  ])('fold a %s of %s behind More', async (field, _size, whole, start) => {
    addReviewBy(someone(), { [field]: whole });
    await launchAtShop(shop);
    expect(screen.getByText(start)).toBeOnTheScreen();

    await press('More');

    expect(screen.getByText(whole)).toBeOnTheScreen();
  });

  test('gain a review when the count does', async () => {
    await launchAtShop(shop);
    addReviewBy(someone());

    await announceOfferOf(shop);

    expect(rows('review-card')).toHaveLength(1);
  });

  test('are summed up by their rounded average and their count', async () => {
    for (let count = 0; count < 20; count += 1)
      addReviewBy(someone(), { stars: count < 7 ? 5 : 4 });

    await launchAtShop(shop);

    expect(rows('rating-summary')).toEqual([['4.4', '20 reviews, all from verified visits']]);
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
