import { visitStatus } from '@hanip/rules';
import { Button, Text, UnstyledButton } from '@mantine/core';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import colours from '../../../shared/components/themes/colours';
import { formatPastTime, formatTime, formatWon, joinFacts } from '../../../shared/config/format';
import { useHandOver } from '../../api/visits';
import classes from './Arrivals.module.css';

export default function Arrival({ shop, visit, now, isQueued, isLocked, onNoteSpent }) {
  const { t } = useTranslation();
  const codeId = useId();
  const handOver = useHandOver(shop.id, visit.id);

  const status = visitStatus(visit, now);
  const isWaiting = status === 'verified';
  // A reward outlives its offer, so it may not be the item that the screen shows above.
  const isOtherItem = visit.serviceItemName !== shop.session?.serviceItemName;
  const whichVisit =
    visit.visitNumber === 1
      ? t('arrivals.firstVisit')
      : t('arrivals.visit', { count: visit.visitNumber, ordinal: true });

  return (
    <li className={classes.arrival} data-queued={isQueued} data-status={status}>
      <span id={codeId} className={classes.code}>
        {visit.code}
      </span>
      <Text size="sm" fw={700} className={classes.name}>
        {visit.displayName ?? t('arrivals.formerCustomer')}
      </Text>
      <div className={classes.facts}>
        <Text size="xs" c="dimmed">
          {joinFacts(formatPastTime(visit.verifiedAt, now), whichVisit)}
        </Text>
        {status === 'redeemed' && (
          <Text size="xs" c="dimmed">
            {joinFacts(
              t('arrivals.redeemedAt', { time: formatTime(visit.redeemedAt) }),
              visit.redeemedBy && t(`arrivals.markedBy.${visit.redeemedBy}`),
            )}
          </Text>
        )}
        {isWaiting && isOtherItem && (
          <Text size="xs" fw={700} c={colours.link}>
            {visit.serviceItemName}
          </Text>
        )}
      </div>
      {isWaiting && (
        <Button
          size="sm"
          className={classes.handOver}
          aria-describedby={codeId}
          disabled={isLocked}
          loading={handOver.isPending}
          onClick={() => handOver.sendOrToast()}
        >
          {t('arrivals.handOver')}
        </Button>
      )}
      {status === 'redeemed' && (
        <UnstyledButton
          className={`${classes.status} mantine-active`}
          aria-describedby={codeId}
          onClick={onNoteSpent}
        >
          <Tag tone="good">{t('arrivals.redeemed')}</Tag>
          <Text span size="xs" fw={700} c={colours.link} td="underline">
            {visit.spentKrw === null ? t('spent.add') : formatWon(visit.spentKrw)}
          </Text>
        </UnstyledButton>
      )}
      {status === 'expired' && (
        <div className={classes.status}>
          <Tag tone="quiet">{t('arrivals.expired')}</Tag>
        </div>
      )}
    </li>
  );
}
