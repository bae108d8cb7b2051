import { SECOND_MS } from '@hanip/rules';
import { useInterval } from '@mantine/hooks';
import { useState } from 'react';

const TICK_MS = 5 * SECOND_MS;

export default function useNow() {
  const [now, setNow] = useState(() => new Date());
  useInterval(() => setNow(new Date()), TICK_MS, { autoInvoke: true });
  return now;
}
