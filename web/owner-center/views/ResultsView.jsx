import { RESULT_PERIODS } from '@hanip/rules';
import { Paper, Text } from '@mantine/core';
import { mdiChartBar } from '@mdi/js';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../shared/components/Chips';
import Columns from '../../shared/components/Columns';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import Skeletons from '../../shared/components/Skeletons';
import { useResults } from '../api/visits';
import useCurrentShop from '../components/frame/useCurrentShop';
import Items from '../components/results/Items';
import Sales from '../components/results/Sales';
import Totals from '../components/results/Totals';

// The chart library is large, and no other page needs it.
const Charts = lazy(() => import('../components/results/Charts'));

export default function ResultsView() {
  const { t } = useTranslation();
  const shop = useCurrentShop();
  const periods = RESULT_PERIODS.map((days) => ({
    value: String(days),
    label: t('results.days', { days }),
  }));
  const [period, setPeriod] = useState(periods[0].value);
  const resultsQuery = useResults(shop.id, period);

  const periodChips = (
    <Chips
      role="group"
      aria-label={t('results.period')}
      options={periods}
      value={period}
      onChange={setPeriod}
    />
  );
  const emptyState = (
    <Paper>
      <EmptyState icon={mdiChartBar} title={t('results.emptyTitle')} message={t('results.empty')} />
    </Paper>
  );

  return (
    <Page title={t('results.title')} action={periodChips}>
      <QueryState query={resultsQuery} skeletonHeights={[80, 240, 240]}>
        {(results) => (
          <>
            <Totals shop={shop} results={results} />
            {results.byItem.length > 0 && (
              <Columns>
                <Sales results={results} />
                <Items items={results.byItem} />
              </Columns>
            )}
            <Suspense fallback={<Skeletons heights={[240, 240]} />}>
              {results.visits === 0 ? emptyState : <Charts results={results} />}
            </Suspense>
            <Text size="xs" c="dimmed">
              {t('results.note')}
            </Text>
          </>
        )}
      </QueryState>
    </Page>
  );
}
