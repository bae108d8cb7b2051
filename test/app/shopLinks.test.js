import { randomUUID } from 'node:crypto';
import { shopAppLink, shopLink } from '@hanip/rules';
import {
  GANGNAM,
  button,
  customer,
  heading,
  launch,
  launchAtScanner,
  launchAtShop,
  launchSignedIn,
  openLink,
  phone,
  press,
  records,
  scan,
  screen,
  server,
  signInAs,
  tap,
  traffic,
} from './support';

let shop;
let link;

function mapTab() {
  return screen.getByRole('tab', { name: 'Map' });
}

beforeEach(() => {
  shop = records.addOfferingShop({ name: 'Oven Door' });
  link = shopLink(server.url, shop.id);
});

describe('Share', () => {
  test("sends the shop's name and link", async () => {
    await launchAtShop(shop);

    await press('Share');

    expect(phone.device.links.share).toHaveBeenCalledWith(`Oven Door on Hanip\n${link}`);
  });

  test('opens once on a double tap', async () => {
    await launchAtShop(shop);

    await tap(button('Share'));
    await tap(button('Share'));

    expect(phone.device.links.share).toHaveBeenCalledTimes(1);
  });

  test("says so when the share sheet won't open", async () => {
    phone.device.links.share.mockRejectedValue(new Error('No activity'));
    await launchAtShop(shop);

    await press('Share');

    expect(screen.getByText("We couldn't share this shop.")).toBeOnTheScreen();
  });
});

describe('a link', () => {
  test("on the app's scheme opens its shop over another", async () => {
    await launchAtShop(shop);
    const other = records.addOfferingShop({ name: 'Butter Lane', ...GANGNAM });

    await openLink(shopAppLink(other.id));

    expect(heading('Butter Lane')).toBeOnTheScreen();
  });

  test('waits through signing in and the permissions step', async () => {
    await launch();

    await openLink(link);
    await signInAs(customer);
    await press('Continue');

    expect(heading('Oven Door')).toBeOnTheScreen();
  });

  test('that names no shop changes nothing', async () => {
    await launchSignedIn();

    await openLink('hanip://elsewhere');

    expect(mapTab()).toBeSelected();
  });

  test('to an unknown shop says so, with nothing to retry', async () => {
    await launchSignedIn();

    await openLink(shopAppLink(randomUUID()));

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('a link that started the app', () => {
  beforeEach(async () => {
    phone.launchingLink = link;
    await launchSignedIn();
  });

  test('opens its shop', () => {
    expect(heading('Oven Door')).toBeOnTheScreen();
  });

  test('has the map behind it', async () => {
    await press('Back');

    expect(mapTab()).toBeSelected();
  });

  test("isn't opened again for the next account", async () => {
    await press('Back');
    await press('Settings');
    await press('Sign out');

    await signInAs(records.addUser());

    expect(mapTab()).toBeSelected();
  });
});

describe('a window poster in the scanner', () => {
  async function scanFromMap() {
    await launchSignedIn();
    await press('Scan');
    await scan(link);
  }

  test('opens its shop in place of verifying a visit', async () => {
    await scanFromMap();

    expect(heading('Oven Door')).toBeOnTheScreen();
    expect(traffic.to('POST /visits')).toEqual([]);
  });

  test('says where to scan instead', async () => {
    await scanFromMap();

    expect(screen.getByText(/scan the code at the counter/)).toBeOnTheScreen();
  });

  test('returns to the shop that opened the scanner, rather than opening it twice', async () => {
    await launchAtScanner(shop);

    await scan(link);
    await press('Back');

    expect(mapTab()).toBeSelected();
  });
});
