import { beforeEach, expect, test, vi } from 'vitest';

const NOON = 'Tue, 10 Mar 2026 12:00:00 GMT';

let correctClock, serverNow;

const at = (time) => new Date(`2026-03-10T${time}Z`);

beforeEach(async () => {
  vi.resetModules();
  ({ correctClock, serverNow } = await import('../clock.js'));
});

function receiveReply({ date, sent, received }) {
  vi.setSystemTime(at(received));
  correctClock(date, at(sent).getTime());
}

test.each([
  ['slow', '10:00:00', '12:00:00'],
  ['fast', '14:00:00', '12:00:01'],
])("a %s clock is brought within a second of the server's", (_kind, deviceTime, corrected) => {
  receiveReply({ date: NOON, sent: deviceTime, received: deviceTime });

  expect(serverNow()).toEqual(at(corrected));
});

test.each([
  ["the header's rounding", { date: NOON, sent: '12:00:00.800', received: '12:00:00.900' }],
  ['a slow reply', { date: NOON, sent: '12:00:00', received: '12:00:09' }],
  ['a slow upload', { date: NOON, sent: '11:59:10', received: '12:00:00' }],
  ['a reply with no date', { date: undefined, sent: '12:00:00', received: '12:00:00' }],
])('a clock that is right is not moved by %s', (_cause, reply) => {
  receiveReply(reply);

  expect(serverNow()).toEqual(at(reply.received));
});

test('a device whose clock is put right is followed at the next reply', () => {
  receiveReply({ date: NOON, sent: '14:00:00', received: '14:00:00' });

  receiveReply({ date: NOON, sent: '12:00:00', received: '12:00:00' });

  expect(serverNow()).toEqual(at('12:00:00'));
});
