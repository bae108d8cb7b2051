import { SECOND_MS } from '@hanip/rules';
import { useEffect, useState } from 'react';
import { useIsForeground } from './connection.js';

// Re-renders its caller on every tick, so call it in the smallest component that shows the time.
export function useTickingNow(tickMs = SECOND_MS) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);

  return now;
}

// The time, brought up to date only as each deadline passes. Missing deadlines are skipped.
export function useNowAtDeadlines(deadlines) {
  const [now, setNow] = useState(() => new Date());
  const isForeground = useIsForeground();
  const times = deadlines.filter(Boolean).map((deadline) => new Date(deadline));
  const next = Math.min(...times.filter((time) => time > now));

  useEffect(() => {
    // Timers stall in the background, so this one is set afresh on return.
    if (next === Infinity || !isForeground) return;
    const timer = setTimeout(
      () => setNow(new Date(Math.max(next, Date.now()))),
      Math.max(0, next - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [next, isForeground]);

  return now;
}

// True until the deadline passes, and false if there is none.
export function useIsBefore(deadline) {
  const now = useNowAtDeadlines([deadline]);
  return Boolean(deadline) && now < new Date(deadline);
}
