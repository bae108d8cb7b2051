import { randomUUID } from 'node:crypto';
import { shopAppLink, shopLink } from '@hanip/rules';
import {
  GANGNAM,
  button,
  customer,
  fire,
  heading,
  launch,
  launchAtScanner,
  launchAtShop,
  launchSignedIn,
  openLink,
  phone,
  press,
  records,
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
  test("sends the shop's name and link, once for a double tap", async () => {
    await launchAtShop(shop);

    await tap(button('Share'));
    await tap(button('Share'));

    expect(phone.device.links.share.mock.calls).toEqual([[`Oven Door on Hanip\n${link}`]]);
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

  test('that started the app opens its shop, with the map behind it', async () => {
    phone.launchingLink = link;

    await launchSignedIn();
    expect(heading('Oven Door')).toBeOnTheScreen();

    await press('Back');
    expect(mapTab()).toBeSelected();
  });

  test('waits through signing in and the permissions step', async () => {
    await launch();

    await openLink(link);
    await signInAs(customer);
    await press('Continue');

    expect(heading('Oven Door')).toBeOnTheScreen();
  });

  test("isn't opened again for the next account", async () => {
    phone.launchingLink = link;
    await launchSignedIn();
    await press('Back');
    await press('Settings');
    await press('Sign out');

    await signInAs(records.addUser());

    expect(mapTab()).toBeSelected();
  });

  test('that names no shop changes nothing', async () => {
    await launchSignedIn();

    await openLink('hanip://elsewhere');

    expect(mapTab()).toBeSelected();
  });

  test('to an unknown shop says so, and offers no retry', async () => {
    await launchSignedIn();

    await openLink(shopAppLink(randomUUID()));

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
  });
});

describe('a window poster in the scanner', () => {
  test('opens its shop, says where to scan instead, and verifies nothing', async () => {
    await launchSignedIn();
    await press('Scan');

    await fire(screen.getByTestId('scanner'), 'scan', link);

    expect(heading('Oven Door')).toBeOnTheScreen();
    expect(screen.getByText(/scan the code at the counter/)).toBeOnTheScreen();
    expect(traffic.to('POST /visits')).toEqual([]);
  });

  test('returns to the shop that opened the scanner, rather than opening it twice', async () => {
    await launchAtScanner(shop);

    await fire(screen.getByTestId('scanner'), 'scan', link);
    await press('Back');

    expect(mapTab()).toBeSelected();
  });
});
