import { formatPhone } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import { formatDate } from '../../../shared/config/format';
import { useAccounts } from '../../api/accounts';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';

export default function AccountList({ q, show, empty }) {
  const { t } = useTranslation();

  return (
    <PagedList query={useAccounts(q ? { q } : { show })} empty={empty}>
      {({ id, role, displayName, email, phone, deleted, ban }) => (
        <ListRow
          to={`/accounts/${id}`}
          title={displayName ?? t('accounts.deleted')}
          facts={[
            t(`accounts.roles.${role}`),
            email,
            phone && formatPhone(phone),
            deleted && t('accounts.until', { date: formatDate(ban.expiresAt) }),
          ]}
          tag={ban && <Tag tone="bad">{t('accounts.banned')}</Tag>}
        />
      )}
    </PagedList>
  );
}
