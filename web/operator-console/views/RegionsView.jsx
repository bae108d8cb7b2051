import { Group } from '@mantine/core';
import { mdiMapOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import AddButton from '../../shared/components/AddButton';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import FilterChips from '../components/lists/FilterChips';
import ListAndDetail from '../components/lists/ListAndDetail';
import SearchNotice from '../components/lists/SearchNotice';
import useFilter from '../components/lists/useFilter';
import RegionDetail from '../components/regions/RegionDetail';
import RegionImport from '../components/regions/RegionImport';
import RegionList from '../components/regions/RegionList';

export default function RegionsView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const state = useFilter('state', ['all', 'open', 'closed']);

  const actions = (
    <Group gap="xs">
      <FilterChips filter={state} labelsKey="regions.states" />
      <AddButton component={Link} to="/regions/import" variant="default">
        {t('regions.import.title')}
      </AddButton>
    </Group>
  );
  const empty = (
    <EmptyState icon={mdiMapOutline} title={t('regions.emptyTitle')} message={t('regions.empty')} />
  );

  return (
    <Page title={t('regions.title')} action={actions}>
      <SearchNotice listPath="/regions" />
      <ListAndDetail list={<RegionList state={state.value} q={params.get('q')} empty={empty} />}>
        {(id) => (id === 'import' ? <RegionImport /> : <RegionDetail id={id} />)}
      </ListAndDetail>
    </Page>
  );
}
