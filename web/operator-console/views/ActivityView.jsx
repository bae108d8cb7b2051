import { ACTIVITY_KEPT_YEARS } from '@hanip/rules';
import { Button, Paper } from '@mantine/core';
import { mdiFilterOutline, mdiHistory } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Notice from '../../shared/components/Notice';
import Page from '../../shared/components/Page';
import { useActivity } from '../api/activity';
import ActivityRow from '../components/activity/ActivityRow';
import FilterChips from '../components/lists/FilterChips';
import PagedList from '../components/lists/PagedList';
import useFilter from '../components/lists/useFilter';

export default function ActivityView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const { subjectId, actorName } = Object.fromEntries(params);
  const show = useFilter('show', ['all', 'changes']);
  const entries = useActivity({ subjectId, actorName, show: show.value });

  const subjectName = entries.data?.[0]?.subjectName ?? subjectId;
  const clearButton = (
    <Button component={Link} to="/activity" variant="subtle" size="sm" px="xs">
      {t('lists.showAll')}
    </Button>
  );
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
        <Notice icon={mdiFilterOutline} action={clearButton}>
          {subjectId ? t('activity.about', { subjectName }) : t('activity.by', { actorName })}
        </Notice>
      )}
      <Paper>
        <PagedList query={entries} empty={empty}>
          {(entry) => <ActivityRow entry={entry} />}
        </PagedList>
      </Paper>
    </Page>
  );
}
