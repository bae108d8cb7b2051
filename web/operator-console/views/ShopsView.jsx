import { SHOP_LISTS } from '@hanip/rules';
import { mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import FilterChips from '../components/lists/FilterChips';
import ListAndDetail from '../components/lists/ListAndDetail';
import SearchNotice from '../components/lists/SearchNotice';
import useFilter from '../components/lists/useFilter';
import ShopDetail from '../components/shops/ShopDetail';
import ShopList from '../components/shops/ShopList';

export default function ShopsView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const q = params.get('q');
  const state = useFilter('state', SHOP_LISTS);

  // A search looks at every shop, whatever its state.
  const chips = !q && <FilterChips filter={state} labelsKey="shops.states" />;
  const empty = (
    <EmptyState
      icon={mdiStorefrontOutline}
      title={t('shops.emptyTitle')}
      message={t(q ? 'lists.nothingFound' : `shops.empty.${state.value}`)}
    />
  );

  return (
    <Page title={t('shops.title')} action={chips}>
      <SearchNotice listPath="/shops" />
      <ListAndDetail list={<ShopList state={state.value} q={q} empty={empty} />}>
        {(id) => <ShopDetail id={id} />}
      </ListAndDetail>
    </Page>
  );
}
