import { Modal } from 'react-native';
import {
  button,
  customer,
  fill,
  fire,
  launchAtSettings,
  phone,
  press,
  screen,
  server,
  traffic,
} from './support';

test('shows who is signed in', async () => {
  await launchAtSettings();

  expect(screen.getByText('Bagel Fan')).toBeOnTheScreen();
  expect(screen.getByText(customer.email)).toBeOnTheScreen();
});

test('shows a number as people write it', async () => {
  Object.assign(customer, { email: null, phone: '+821023456789' });

  await launchAtSettings();

  expect(screen.getByText('010-2345-6789')).toBeOnTheScreen();
});

test('shows a whole flag as the avatar', async () => {
  customer.displayName = '🇰🇷 Bagel Fan';

  await launchAtSettings();

  expect(screen.getByText('🇰🇷', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('leads to the privacy policy', async () => {
  await launchAtSettings();

  await press('What we keep about you');

  expect(phone.device.links.openPage).toHaveBeenCalledWith(`${server.url}/privacy`);
});

describe('changing the name', () => {
  async function rename(displayName) {
    await launchAtSettings();
    await press('Change name');
    await fill('Display name', displayName);
    await press('Save');
  }

  test('saves it with its spaces tidied', async () => {
    await rename('  Waffle   Fan ');

    expect(customer.displayName).toBe('Waffle Fan');
  });

  test('shows the new one', async () => {
    await rename('Waffle Fan');

    expect(screen.getByText('Waffle Fan')).toBeOnTheScreen();
  });

  test('faults a blank one', async () => {
    await rename(' ');

    expect(screen.getByRole('alert')).toHaveTextContent('This is required.');
  });

  test.each([
    ['Cancel', () => press('Cancel')],
    ["Android's back button", () => fire(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ])('is not closed by %s while the name is being saved', async (_way, cancel) => {
    traffic.hold('PATCH /me');
    await rename('Waffle Fan');

    await cancel();

    expect(button('Save')).toBeBusy();
  });

  test('keeps what was typed when the save fails', async () => {
    traffic.fail('PATCH /me');

    await rename('Waffle Fan');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Waffle Fan');
  });
});
