import { HOUR_MS } from '@hanip/rules';
import {
  customer,
  fromNow,
  launchAtScanner,
  launchAtShop,
  launchAtTab,
  metresNorth,
  press,
  records,
  rows,
  scanCodeOf,
  screen,
} from './support';

function addBookmarkedShop(changes) {
  const shop = records.addShop({ ...metresNorth(200), ...changes });
  customer.bookmarks.add(shop);
  return shop;
}

test("Bookmarks names the next offer's item and day", async () => {
  records.planOffer(addBookmarkedShop(), { startsAt: fromNow(HOUR_MS) });

  await launchAtTab('Bookmarks');

  expect(rows('bookmark-row')).toEqual([['Corner Cafe', 'Americano', 'Today 3:30 PM', '200 m']]);
});

test('Shop Detail shows the next offer in place of a present one', async () => {
  records.planOffer(addBookmarkedShop());
  await launchAtTab('Bookmarks');

  await press(/Corner Cafe/);

  expect(screen.getByTestId('next-offer-card')).toHaveTextContent(
    /Next offerAmericano.*Tomorrow 2:30 PM to 4:30 PM/,
  );
});

test('Shop Detail names the next offer under a present one', async () => {
  const shop = records.addOfferingShop();
  records.planOffer(shop, { serviceItemName: 'Scone' });

  await launchAtShop(shop);

  expect(screen.getByText('Next offer: Scone · Tomorrow 2:30 PM')).toBeOnTheScreen();
});

test('"Service ended" is followed by the next offer', async () => {
  const shop = records.addOfferingShop();
  await launchAtScanner(shop);
  records.endOffer(shop);
  records.planOffer(shop);

  await scanCodeOf(shop);

  expect(screen.getByText('Service ended')).toBeOnTheScreen();
  expect(screen.getByTestId('next-offer-card')).toHaveTextContent(/Americano.*Tomorrow 2:30 PM/);
});

describe("a shop that isn't listed", () => {
  const UNLISTED = "This shop isn't on Hanip now.";

  beforeEach(async () => {
    addBookmarkedShop({ listed: false });
    await launchAtTab('Bookmarks');
  });

  test('says so in Bookmarks', () => {
    expect(rows('bookmark-row')).toEqual([['Corner Cafe', UNLISTED]]);
  });

  test('says so on Shop Detail', async () => {
    await press(/Corner Cafe/);

    expect(screen.getByTestId('shop-page')).toHaveTextContent(UNLISTED, { exact: false });
  });
});
