import { SECOND_MS } from '@hanip/rules';
import {
  button,
  goOffline,
  goOnline,
  launchAtReward,
  passTime,
  prepareReward,
  press,
  queryButton,
  screen,
  tap,
  traffic,
} from './support';

let visit;

beforeEach(async () => {
  visit = prepareReward();
  await launchAtReward();
});

describe('Mark received', () => {
  test('redeems the visit', async () => {
    await press('Mark received');

    expect(visit.status).toBe('redeemed');
  });

  test('replaces the code with a receipt', async () => {
    await press('Mark received');

    expect(screen.getByText('Redeemed at 2:30 PM')).toBeOnTheScreen();
    expect(screen.getByText('Code 0482 · Marked by the customer')).toBeOnTheScreen();
    expect(screen.queryByTestId('staff-code')).toBeNull();
    expect(queryButton('Mark received')).toBeNull();
  });

  test('ignores a tap that was meant for the screen before', async () => {
    await tap(button('Mark received'));

    expect(visit.status).toBe('verified');
  });

  test('ends the refetching', async () => {
    await press('Mark received');
    traffic.forget();

    await passTime(30 * SECOND_MS);

    expect(traffic.to('GET /visits/:id')).toEqual([]);
  });

  test('keeps the code when it fails, and says why', async () => {
    traffic.fail('PATCH /visits/:id/redeem');

    await press('Mark received');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(screen.getByTestId('staff-code')).toBeOnTheScreen();
  });

  test('shows as redeemed though its reply is lost', async () => {
    traffic.drop('PATCH /visits/:id/redeem');

    await press('Mark received');

    expect(screen.getByText('Redeemed')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('pressed offline is not sent on reconnect', async () => {
    await goOffline();
    await press('Mark received');

    await goOnline();

    expect(visit.status).toBe('verified');
  });

  test('pressed offline says so only until the phone is connected again', async () => {
    await goOffline();
    await press('Mark received');
    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");

    await goOnline();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('shows as expired when the server says it is too late', async () => {
    visit.status = 'expired';

    await press('Mark received');

    expect(screen.getByText('Reward expired')).toBeOnTheScreen();
  });
});
