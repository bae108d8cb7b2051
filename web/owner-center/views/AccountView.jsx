import { useTranslation } from 'react-i18next';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useStore } from '../../shared/config/store';
import { useDeleteAccount } from '../api/closing';
import { useShops } from '../api/shops';
import FinalStep from '../components/account/FinalStep';

export default function AccountView() {
  const { t } = useTranslation();
  const email = useStore((state) => state.owner?.email);
  const shopsQuery = useShops();
  const deleteAccount = useDeleteAccount();

  return (
    <Page title={t('account.title')} intro={t('account.intro', { email })}>
      <QueryState query={shopsQuery}>
        {(shops) => (
          <FinalStep
            textsKey="closing.account"
            shops={shops}
            isPending={deleteAccount.isPending}
            onConfirm={deleteAccount.mutate}
          />
        )}
      </QueryState>
    </Page>
  );
}
