import { mdiLifebuoy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import FilterChips from '../components/lists/FilterChips';
import ListAndDetail from '../components/lists/ListAndDetail';
import ShopNotice from '../components/lists/ShopNotice';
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
  const list = <ProblemList filters={shopId ? { shopId } : { state: state.value }} empty={empty} />;

  return (
    <Page
      title={t('problems.title')}
      action={!shopId && <FilterChips filter={state} labelsKey="problems.states" />}
    >
      {shopId && <ShopNotice listPath="/problems" />}
      <ListAndDetail list={list}>{(id) => <ProblemDetail id={id} />}</ListAndDetail>
    </Page>
  );
}
