import { SECOND_MS } from '@hanip/rules';
import {
  button,
  customer,
  fire,
  fromNow,
  goOffline,
  heading,
  launchAtShop,
  launchAtTab,
  metresNorth,
  openTab,
  passTime,
  press,
  records,
  releaseReplies,
  rows,
  screen,
  swipeAway,
  tapPin,
  traffic,
} from './support';

const EMPTY = 'Bookmark shops to hear when they start service.';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

test('check 1: a fresh account sees the empty message', async () => {
  await launchAtTab('Bookmarks');

  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
});

describe('the toggle on Shop Detail', () => {
  test('puts the shop on the Bookmarks tab', async () => {
    await launchAtTab('Bookmarks');
    await openTab('Map');
    await tapPin(shop);

    await press('Bookmark');
    await press('Back');
    await openTab('Bookmarks');

    expect(screen.getByTestId('bookmark-row')).toHaveTextContent(/Corner Cafe/);
  });

  test('takes a bookmark away', async () => {
    customer.bookmarks.add(shop);
    await launchAtShop(shop);

    await press('Remove bookmark');

    expect(customer.bookmarks.size).toBe(0);
    expect(button('Bookmark')).toBeOnTheScreen();
  });

  test('answers before the server does', async () => {
    traffic.hold('POST /bookmarks');
    await launchAtShop(shop);

    await press('Bookmark');

    expect(button('Remove bookmark')).toBeOnTheScreen();
  });

  test('rolls back on a refusal, and says why', async () => {
    traffic.fail('POST /bookmarks', { status: 409, code: 'LIMIT_REACHED', limit: 500 });
    await launchAtShop(shop);

    await press('Bookmark');

    expect(button('Bookmark')).toBeOnTheScreen();
    expect(screen.getByText(/^You've reached the limit/)).toBeOnTheScreen();
  });

  test('rolls back offline, and says why', async () => {
    await launchAtShop(shop);
    await goOffline();

    await press('Bookmark');

    expect(button('Bookmark')).toBeOnTheScreen();
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();
  });

  test('sends quick taps one after the other, so that the last one wins', async () => {
    traffic.hold('POST /bookmarks');
    await launchAtShop(shop);

    await press('Bookmark');
    await press('Remove bookmark');
    expect(traffic.to('DELETE /bookmarks')).toEqual([]);

    await releaseReplies();
    expect(customer.bookmarks.size).toBe(0);
    expect(button('Bookmark')).toBeOnTheScreen();
  });
});

describe('the tab', () => {
  beforeEach(() => {
    customer.bookmarks.add(shop);
  });

  test('badges the shops that are offering now', async () => {
    customer.bookmarks.add(records.addShop({ name: 'Resting Cafe', ...metresNorth(400) }));

    await launchAtTab('Bookmarks');

    expect(rows('bookmark-row')).toEqual([
      ['Corner Cafe', 'Americano until 3:30 PM', 'offering now', '10 m'],
      ['Resting Cafe', 'Café · no offer planned', '400 m'],
    ]);
  });

  test('drops a badge by itself when its time is up', async () => {
    shop.offer.endsAt = fromNow(5 * SECOND_MS);
    await launchAtTab('Bookmarks');

    await passTime(5 * SECOND_MS);

    expect(screen.getByTestId('bookmark-row')).not.toHaveTextContent(/offering now/);
  });

  test('opens Shop Detail from a row', async () => {
    await launchAtTab('Bookmarks');

    await press('Corner Cafe');

    expect(heading('Corner Cafe')).toBeOnTheScreen();
  });

  test('removes a bookmark on a swipe', async () => {
    await launchAtTab('Bookmarks');

    await swipeAway(button('Corner Cafe'));

    expect(screen.getByText(EMPTY)).toBeOnTheScreen();
    expect(customer.bookmarks.size).toBe(0);
  });

  test('lets a screen reader do what the swipe does', async () => {
    await launchAtTab('Bookmarks');
    const row = button('Corner Cafe');
    const { name } = row.props.accessibilityActions.find(
      ({ label }) => label === 'Remove bookmark',
    );

    await fire(row, 'accessibilityAction', { nativeEvent: { actionName: name } });

    expect(customer.bookmarks.size).toBe(0);
  });

  test('undoes a removal', async () => {
    await launchAtTab('Bookmarks');
    await swipeAway(button('Corner Cafe'));

    await press('Undo');

    expect(rows('bookmark-row')).toHaveLength(1);
    expect(customer.bookmarks.has(shop)).toBe(true);
  });

  test('brings a row back when its removal fails', async () => {
    traffic.fail('DELETE /bookmarks');
    await launchAtTab('Bookmarks');

    await swipeAway(button('Corner Cafe'));

    expect(rows('bookmark-row')).toHaveLength(1);
    expect(screen.getByText(/^Hanip is unavailable/)).toBeOnTheScreen();
  });

  test('is brought up to date when the user comes back to it', async () => {
    await launchAtTab('Bookmarks');
    await openTab('Map');
    records.endOffer(shop);

    await openTab('Bookmarks');

    expect(screen.getByTestId('bookmark-row')).not.toHaveTextContent(/offering now/);
  });
});
