import { mdiAccountOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import AccountDetail from '../components/accounts/AccountDetail';
import AccountList from '../components/accounts/AccountList';
import FilterChips from '../components/lists/FilterChips';
import ListAndDetail from '../components/lists/ListAndDetail';
import SearchNotice from '../components/lists/SearchNotice';
import useFilter from '../components/lists/useFilter';

export default function AccountsView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const q = params.get('q');
  const show = useFilter('show', ['customer', 'owner', 'banned']);

  const empty = (
    <EmptyState
      icon={mdiAccountOutline}
      title={t('accounts.emptyTitle')}
      message={t('accounts.empty')}
    />
  );

  return (
    <Page
      title={t('accounts.title')}
      action={!q && <FilterChips filter={show} labelsKey="accounts.show" />}
    >
      <SearchNotice listPath="/accounts" />
      <ListAndDetail list={<AccountList q={q} show={show.value} empty={empty} />}>
        {(id) => <AccountDetail id={id} />}
      </ListAndDetail>
    </Page>
  );
}
