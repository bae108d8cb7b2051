import { ACTIVITY_KEPT_YEARS } from '@hanip/rules';
import { Paper } from '@mantine/core';
import { mdiHistory } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import { useActivity } from '../api/activity';
import ActivityRow from '../components/activity/ActivityRow';
import FilterChips from '../components/lists/FilterChips';
import FilterNotice from '../components/lists/FilterNotice';
import PagedList from '../components/lists/PagedList';
import useFilter from '../components/lists/useFilter';

export default function ActivityView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const { subjectId, actorName } = Object.fromEntries(params);
  const show = useFilter('show', ['all', 'changes']);
  const entries = useActivity({ subjectId, actorName, show: show.value });

  const subjectName = entries.data?.[0]?.subjectName ?? subjectId;
  const empty = (
    <EmptyState icon={mdiHistory} title={t('activity.emptyTitle')} message={t('activity.empty')} />
  );

  return (
    <Page
      title={t('activity.title')}
      intro={t('activity.intro', { years: ACTIVITY_KEPT_YEARS })}
      action={<FilterChips filter={show} labelsKey="activity.show" />}
    >
      {(subjectId || actorName) && (
        <FilterNotice listPath="/activity">
          {subjectId ? t('activity.about', { subjectName }) : t('activity.by', { actorName })}
        </FilterNotice>
      )}
      <Paper>
        <PagedList query={entries} empty={empty}>
          {(entry) => <ActivityRow entry={entry} />}
        </PagedList>
      </Paper>
    </Page>
  );
}
