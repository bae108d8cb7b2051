// The clock stands still until a test moves it, and the network is real. So no test depends on
// how fast the machine is, and one that finds nothing sent knows that nothing is on its way.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS, timeAfter } from '@hanip/rules';
import { act } from '@testing-library/react-native';
import { isWireQuiet, wireMark } from './wire';

// A Tuesday at 2:30 PM, in the machine's own time zone.
const START = new Date(2026, 2, 10, 14, 30);
// Libraries hand work on through timers with no delay. No chain of them is longer than this.
const IDLE_MS = 5;

beforeEach(() => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

function tick(milliseconds) {
  return act(async () => {
    await jest.advanceTimersByTimeAsync(milliseconds);
    do await nextTurn();
    while (!isWireQuiet());
  });
}

// Runs the app and the server until neither has anything left to do right now.
export async function settle() {
  let idleMs = 0;
  while (idleMs < IDLE_MS) {
    const mark = wireMark();
    await tick(1);
    idleMs = mark === wireMark() && isWireQuiet() ? idleMs + 1 : 0;
  }
}

// Does something that the app will react to, and lets it.
export async function happen(event) {
  await act(async () => {
    event();
  });
  await settle();
}

// A second at a time, so that each request on the way is answered before it can time out.
export async function passTime(milliseconds) {
  for (let left = milliseconds; left > 0; left -= SECOND_MS) {
    await tick(Math.min(left, SECOND_MS));
  }
  await settle();
}

export function fromNow(milliseconds) {
  return timeAfter(new Date(), milliseconds);
}

export function ago(milliseconds) {
  return fromNow(-milliseconds);
}
