import { useTickingNow } from '@hanip/client';
import { SECOND_MS, secondsUntil, timeAfter } from '@hanip/rules';
import { useState } from 'react';
import useFormat from '../../hooks/useFormat';
import DisplayText from '../DisplayText';

export default function Countdown({ seconds }) {
  const format = useFormat();
  const now = useTickingNow();
  const [endsAt] = useState(() => timeAfter(now, seconds * SECOND_MS));

  return (
    <DisplayText role="timer" centred size="huge">
      {format.wait(Math.max(0, secondsUntil(endsAt, now)))}
    </DisplayText>
  );
}
