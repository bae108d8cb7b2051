import { useEffect, useState } from 'react';
import useIsForeground from './useIsForeground';

// The time, brought up to date only as each deadline passes. Missing deadlines are skipped.
export default function useNowAtDeadlines(deadlines) {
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
