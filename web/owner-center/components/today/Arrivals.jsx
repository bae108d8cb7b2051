import { MINUTE_MS, SECOND_MS, visitStatus } from '@hanip/rules';
import { VisuallyHidden } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiRoomServiceOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../shared/components/EmptyState';
import Dialog from '../../../shared/components/modals/Dialog';
import useEditor from '../../../shared/components/modals/useEditor';
import MoreButton from '../../../shared/components/MoreButton';
import QueryState from '../../../shared/components/QueryState';
import Section from '../../../shared/components/Section';
import Arrival from './Arrival';
import classes from './Arrivals.module.css';
import ChimeSwitch from './ChimeSwitch';
import SpentForm from './SpentForm';

const LATEST_SHOWN = 4;
const SERVED_ROW_STAYS_MS = MINUTE_MS;
const LOCK_MS = SECOND_MS;

export default function Arrivals({ shop, query, now }) {
  const { t } = useTranslation();

  return (
    <Section title={t('arrivals.title')}>
      <QueryState query={query} skeletonHeights={[52, 52, 52]}>
        {() => <ArrivalList shop={shop} query={query} now={now} />}
      </QueryState>
    </Section>
  );
}

// The latest few, and everyone who is still owed an item, until the owner asks for more.
function ArrivalList({ shop, query, now }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const spentEditor = useEditor();

  const visits = query.data;
  const waiting = visits.filter((visit) => visitStatus(visit, now) === 'verified');
  const shown = visits.filter(
    (visit, index) => showsAll || index < LATEST_SHOWN || waiting.includes(visit),
  );
  const hasHidden = shown.length < visits.length;

  // A row must not move while staff aim at its button. So newcomers join the end of the queue, and
  // a served row keeps its place for a while. When the queue does change, its buttons pause.
  const queue = shown.filter((visit) => waiting.includes(visit) || wasJustServed(visit, now));
  const rows = [...queue].reverse().concat(shown.filter((visit) => !queue.includes(visit)));
  const queueIds = queue.map((visit) => visit.id).join();
  const [settledQueueIds] = useDebouncedValue(queueIds, LOCK_MS);

  function showMore() {
    setShowsAll(true);
    if (!hasHidden) query.fetchNextPage();
  }

  return (
    <>
      <VisuallyHidden role="status">
        {waiting.length > 0 && t('arrivals.announcement', { code: waiting[0].code })}
      </VisuallyHidden>
      {visits.length === 0 && (
        <EmptyState
          icon={mdiRoomServiceOutline}
          title={t('arrivals.emptyTitle')}
          message={t('arrivals.empty')}
        />
      )}
      <ul className={classes.list}>
        {rows.map((visit) => (
          <Arrival
            key={visit.id}
            shop={shop}
            visit={visit}
            now={now}
            isQueued={queue.includes(visit)}
            isLocked={queueIds !== settledQueueIds}
            onNoteSpent={() => spentEditor.edit(visit)}
          />
        ))}
      </ul>
      {(hasHidden || query.hasNextPage) && (
        <MoreButton loading={query.isFetchingNextPage} onClick={showMore} />
      )}
      <ChimeSwitch newestVisitId={visits[0]?.id} />
      <Dialog opened={spentEditor.isOpen} title={t('spent.title')} onClose={spentEditor.close}>
        <SpentForm shop={shop} visit={spentEditor.subject} onSaved={spentEditor.close} />
      </Dialog>
    </>
  );
}

function wasJustServed({ redeemedAt }, now) {
  return redeemedAt !== null && now - new Date(redeemedAt) < SERVED_ROW_STAYS_MS;
}
