import { SimpleGrid } from '@mantine/core';
import { mdiMapMarkerStar } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useOutletContext } from 'react-router';
import Columns from '../../shared/components/Columns';
import CountChart from '../../shared/components/CountChart';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { formatDay } from '../../shared/config/format';
import { useWaitingCount } from '../api/lists';
import { useOverview } from '../api/overview';
import Figure from '../components/overview/Figure';
import MissingFromCompany from '../components/overview/MissingFromCompany';

export default function OverviewView() {
  const { t } = useTranslation();
  // The frame hands the pages in, since their list imports this view.
  const { pages } = useOutletContext();
  const overview = useOverview();
  const queues = pages.filter((page) => page.waitingPath);

  return (
    <Page title={t('overview.title')}>
      <MissingFromCompany />
      <SimpleGrid cols={{ base: 2, md: 4 }} spacing="sm">
        {queues.map((page) => (
          <Waiting key={page.name} page={page} />
        ))}
        <Figure
          icon={mdiMapMarkerStar}
          count={overview.data?.offeringShops}
          label={t('overview.offering', { count: overview.data?.offeringShops ?? 0 })}
        />
      </SimpleGrid>
      <QueryState query={overview} skeletonHeights={[250, 250]}>
        {({ byDay }) => (
          <>
            <DailyChart byDay={byDay} figure="visits" />
            <Columns>
              <DailyChart byDay={byDay} figure="newCustomers" />
              <DailyChart byDay={byDay} figure="newShops" />
            </Columns>
          </>
        )}
      </QueryState>
    </Page>
  );
}

function Waiting({ page: { name, icon, waitingPath } }) {
  const { t } = useTranslation();
  const count = useWaitingCount(waitingPath);
  const label = t('overview.waiting', { page: t(`${name}.title`) });

  return <Figure icon={icon} count={count} label={label} to={`/${name}`} isUrgent={count > 0} />;
}

function DailyChart({ byDay, figure }) {
  const { t } = useTranslation();
  const label = t(`overview.${figure}`);
  // A bare date is read as midnight in UTC, which is the same day in Seoul.
  const bars = byDay.map((day) => ({
    name: formatDay(day.date),
    tick: formatDay(day.date),
    count: day[figure],
  }));
  const total = bars.reduce((sum, { count }) => sum + count, 0);
  const title = t('overview.chart', { label, total, days: byDay.length });

  return <CountChart title={title} countLabel={label} bars={bars} />;
}
