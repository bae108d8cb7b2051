import { serverNow, useIsBefore, useTickingNow } from '@hanip/client';
import { SECOND_MS, secondsUntil, timeAfter } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import DisplayText from '../DisplayText';
import Row from '../layout/Row';
import Text from '../Text';
import ProblemPanel from './ProblemPanel';

function Countdown({ endsAt }) {
  const format = useFormat();
  const now = useTickingNow();
  return (
    <DisplayText role="timer" size="huge">
      {format.wait(Math.max(0, secondsUntil(endsAt, now)))}
    </DisplayText>
  );
}

// Counts down the wait between two visits to a shop, and offers a new scan when it is over.
export default function CooldownPanel({ problem, ...props }) {
  const { t } = useTranslation();
  const [endsAt] = useState(() => timeAfter(serverNow(), problem.remainingSeconds * SECOND_MS));
  const kind = useIsBefore(endsAt) ? 'COOLDOWN' : 'COOLDOWN_OVER';

  return (
    <ProblemPanel problem={{ ...problem, kind }} {...props}>
      <View accessible style={styles.countdown}>
        <Countdown endsAt={endsAt} />
        <Row gap={8}>
          {[t('verify.hours'), t('verify.minutes')].map((unit) => (
            <Text key={unit} centred size="caption" color="quiet" style={styles.unit}>
              {unit}
            </Text>
          ))}
        </Row>
      </View>
    </ProblemPanel>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
  // As wide as the two digits above it.
  unit: { minWidth: 56, marginTop: -6 },
});
