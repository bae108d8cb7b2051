import { goOffline, launchSignedIn, pins, press, records, restart, screen } from './support';

describe('category chips', () => {
  beforeEach(async () => {
    records.addOfferingShop();
    records.addOfferingShop({ name: 'Oven Door', category: 'bakery' });
    await launchSignedIn();
  });

  test('keep the map to one kind of shop', async () => {
    await press('Bakery', 'radio');

    expect(pins()).toEqual(['Oven Door, Americano']);
  });

  test('show every kind again with All', async () => {
    await press('Bakery', 'radio');

    await press('All', 'radio');

    expect(pins()).toHaveLength(2);
  });

  test('show every kind again with All when offline', async () => {
    await press('Bakery', 'radio');
    await goOffline();

    await press('All', 'radio');

    expect(pins()).toHaveLength(2);
  });

  test('leave the last map whole for a restart, after a kind with no shops', async () => {
    await press('Bar', 'radio');
    await goOffline();

    await restart();

    expect(pins()).toHaveLength(2);
  });

  test('suggest All when a kind has no shops', async () => {
    await press('Bar', 'radio');

    expect(screen.getByText('Choose All, or move the map to look further.')).toBeOnTheScreen();
  });
});
