// Deadlines are the server's, and a device's clock may be hours off. So screens take the time from
// here, never from `new Date()`.
import { SECOND_MS } from '@hanip/rules';
import { useEffect, useState } from 'react';
import { useIsForeground } from './connection.js';

let serverAheadMs = 0;
const correctionListeners = new Set();

export function serverNow() {
  return toServerTime(Date.now());
}

// For a timestamp that was read from the device's clock, such as a query's `dataUpdatedAt`.
export function toServerTime(deviceTimestamp) {
  return new Date(deviceTimestamp + serverAheadMs);
}

// A reply's Date header is rounded down to the second, and was written at some moment between
// `sentAt` and now. That gives a range for how far ahead the server is, and the clock moves only
// if it is outside that range. So a slow reply never disturbs a clock that is right.
// The server forbids caching its replies, so the header is never an old one.
export function correctClock(dateHeader, sentAt) {
  const repliedAt = Date.parse(dateHeader);
  if (Number.isNaN(repliedAt)) return;

  const least = repliedAt - Date.now();
  const most = repliedAt + SECOND_MS - sentAt;
  if (least <= serverAheadMs && serverAheadMs <= most) return;

  serverAheadMs = serverAheadMs < least ? least : most;
  correctionListeners.forEach((listener) => listener());
}

// State that holds a reading of the clock, and takes a new one whenever the clock is corrected.
function useCorrectedNow() {
  const [now, setNow] = useState(serverNow);

  useEffect(() => {
    const readAgain = () => setNow(serverNow());
    correctionListeners.add(readAgain);
    return () => correctionListeners.delete(readAgain);
  }, []);

  return [now, setNow];
}

// Re-renders its caller on every tick, so call it in the smallest component that shows the time.
export function useTickingNow(tickMs = SECOND_MS) {
  const [now, setNow] = useCorrectedNow();

  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs, setNow]);

  return now;
}

// The time, brought up to date only as each deadline passes. Missing deadlines are skipped.
export function useNowAtDeadlines(deadlines) {
  const [now, setNow] = useCorrectedNow();
  const isForeground = useIsForeground();
  const times = deadlines.filter(Boolean).map((deadline) => new Date(deadline));
  const next = Math.min(...times.filter((time) => time > now));

  useEffect(() => {
    // Timers stall in the background, so this one is set afresh on return.
    if (next === Infinity || !isForeground) return;
    const timer = setTimeout(
      () => setNow(new Date(Math.max(next, serverNow()))),
      Math.max(0, next - serverNow()),
    );
    return () => clearTimeout(timer);
  }, [next, isForeground, setNow]);

  return now;
}

// True until the deadline passes, and false if there is none.
export function useIsBefore(deadline) {
  const now = useNowAtDeadlines([deadline]);
  return Boolean(deadline) && now < new Date(deadline);
}
