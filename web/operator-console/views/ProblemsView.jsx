import { mdiLifebuoy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import FilterChips from '../components/lists/FilterChips';
import FilterNotice from '../components/lists/FilterNotice';
import ListAndDetail from '../components/lists/ListAndDetail';
import useFilter from '../components/lists/useFilter';
import ProblemDetail from '../components/problems/ProblemDetail';
import ProblemList from '../components/problems/ProblemList';

export default function ProblemsView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const shopId = params.get('shopId');
  const state = useFilter('state', ['open', 'answered']);

  const empty = (
    <EmptyState icon={mdiLifebuoy} title={t('problems.emptyTitle')} message={t('problems.empty')} />
  );
  const list = <ProblemList shopId={shopId} state={shopId ? null : state.value} empty={empty} />;

  return (
    <Page
      title={t('problems.title')}
      action={!shopId && <FilterChips filter={state} labelsKey="problems.states" />}
    >
      {shopId && <FilterNotice listPath="/problems">{t('lists.oneShop')}</FilterNotice>}
      <ListAndDetail list={list}>{(id) => <ProblemDetail id={id} />}</ListAndDetail>
    </Page>
  );
}
