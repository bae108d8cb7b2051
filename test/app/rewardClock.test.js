import { SECOND_MS } from '@hanip/rules';
import { goOffline, launchAtReward, passTime, prepareReward, screen, traffic } from './support';

const NOT_LIVE = 'Reconnecting. Staff need to see the clock running.';

beforeEach(async () => {
  prepareReward();
  await launchAtReward();
});

describe('the live clock', () => {
  test('ticks each second', async () => {
    expect(screen.getByText('Live 2:30:00 PM')).toBeOnTheScreen();

    await passTime(SECOND_MS);

    expect(screen.getByText('Live 2:30:01 PM')).toBeOnTheScreen();
  });

  test('keeps running on a refetch every 10 s', async () => {
    traffic.forget();

    await passTime(35 * SECOND_MS);

    expect(traffic.to('GET /visits/:id')).toHaveLength(3);
    expect(screen.getByText('Live 2:30:35 PM')).toBeOnTheScreen();
  });

  test('stops in airplane mode', async () => {
    await goOffline();

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
    expect(screen.queryByText(/^Live/)).toBeNull();
  });

  test('stops when a refetch fails', async () => {
    traffic.fail('GET /visits/:id');

    await passTime(10 * SECOND_MS);

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
  });

  test('stops when a refetch goes unanswered', async () => {
    traffic.hold('GET /visits/:id');

    await passTime(21 * SECOND_MS);

    expect(screen.getByText(NOT_LIVE)).toBeOnTheScreen();
  });

  test('starts again when the server is back', async () => {
    traffic.fail('GET /visits/:id');
    await passTime(11 * SECOND_MS);
    traffic.mend('GET /visits/:id');

    await passTime(11 * SECOND_MS);

    expect(screen.getByText('Live 2:30:22 PM')).toBeOnTheScreen();
  });
});
