import { SECOND_MS } from '@hanip/rules';
import { useEffect, useState } from 'react';

// Re-renders its caller every second, so call it in the smallest component that shows the time.
export default function useTickingNow() {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return now;
}
