import { Paper } from '@mantine/core';
import { mdiTabletCellphone } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import AddButton from '../../shared/components/AddButton';
import Columns from '../../shared/components/Columns';
import EmptyState from '../../shared/components/EmptyState';
import Dialog from '../../shared/components/modals/Dialog';
import useEditor from '../../shared/components/modals/useEditor';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useCounters } from '../api/counters';
import CounterCard from '../components/counters/CounterCard';
import NewCounter from '../components/counters/NewCounter';
import useCurrentShop from '../components/frame/useCurrentShop';

export default function CountersView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const countersQuery = useCounters(shop.id);
  const editor = useEditor();

  const emptyState = (
    <Paper>
      <EmptyState
        icon={mdiTabletCellphone}
        title={t('counters.emptyTitle')}
        message={t('counters.empty')}
      />
    </Paper>
  );

  return (
    <Page
      title={t('counters.title')}
      intro={t('counters.intro')}
      action={<AddButton onClick={editor.add}>{t('counters.add')}</AddButton>}
    >
      <QueryState query={countersQuery} skeletonHeights={[76, 76]}>
        {(counters) => (
          <Columns>
            {counters.length === 0 && emptyState}
            {counters.map((counter) => (
              <CounterCard key={counter.id} shop={shop} counter={counter} />
            ))}
          </Columns>
        )}
      </QueryState>
      <Dialog opened={editor.isOpen} title={t('counters.add')} onClose={editor.close}>
        <NewCounter shop={shop} onDone={editor.close} />
      </Dialog>
    </Page>
  );
}
