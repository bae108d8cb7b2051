import { toServerTime, useIsOnline, useTickingNow } from '@hanip/client';
import { REQUEST_TIMEOUT_MS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { REWARD_REFETCH_MS } from '../../api/visits';
import useFormat from '../../hooks/useFormat';
import Tag from '../Tag';

const CONFIRMATION_LASTS_MS = REWARD_REFETCH_MS + REQUEST_TIMEOUT_MS;

// Runs only while the server keeps confirming the visit, so that staff can tell a good reward
// from a screenshot, or from a used one held in airplane mode.
export default function LiveClock({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const now = useTickingNow();
  const hasFailed = !isOnline || query.isError;
  const isConfirmed = now - toServerTime(query.dataUpdatedAt) < CONFIRMATION_LASTS_MS;

  if (hasFailed || !isConfirmed) {
    return (
      <Tag tone={hasFailed ? 'bad' : 'quiet'} icon="sync">
        {t('reward.notLive')}
      </Tag>
    );
  }
  return (
    <Tag dotted tone="good">
      {t('reward.live', { time: format.timeWithSeconds(now) })}
    </Tag>
  );
}
