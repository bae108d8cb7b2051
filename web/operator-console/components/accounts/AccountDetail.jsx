import { formatPhone } from '@hanip/rules';
import { Text } from '@mantine/core';
import { mdiCancel } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Notice from '../../../shared/components/Notice';
import QueryState from '../../../shared/components/QueryState';
import { formatDate } from '../../../shared/config/format';
import { useAccount } from '../../api/accounts';
import SubjectActivity from '../activity/SubjectActivity';
import Detail from '../lists/Detail';
import Facts from '../lists/Facts';
import AccountActions from './AccountActions';
import AccountRecords from './AccountRecords';

export default function AccountDetail({ id }) {
  const { t } = useTranslation();
  const query = useAccount(id);

  if (query.error?.code === 'NOT_FOUND') {
    return (
      <Detail title={t('accounts.deleted')}>
        <Text c="dimmed">{t('accounts.gone')}</Text>
        <SubjectActivity subjectId={id} />
      </Detail>
    );
  }

  return (
    <QueryState query={query}>
      {(account) => (
        <Detail
          title={account.displayName ?? t('accounts.deleted')}
          actions={<AccountActions account={account} />}
        >
          {account.ban && <BanNotice ban={account.ban} />}
          <Facts
            facts={[
              [t('accounts.role'), t(`accounts.roles.${account.role}`)],
              [t('accounts.email'), account.email],
              [t('accounts.phone'), account.phone && formatPhone(account.phone)],
              [t('accounts.joined'), account.createdAt && formatDate(account.createdAt)],
              [t('accounts.id'), account.id],
            ]}
          />
          {!account.deleted && <AccountRecords account={account} />}
          <SubjectActivity subjectId={account.id} />
        </Detail>
      )}
    </QueryState>
  );
}

function BanNotice({ ban: { createdAt, expiresAt } }) {
  const { t } = useTranslation();

  return (
    <Notice tone="problem" icon={mdiCancel}>
      {expiresAt
        ? t('accounts.bannedUntil', { date: formatDate(expiresAt) })
        : t('accounts.bannedSince', { date: formatDate(createdAt) })}
    </Notice>
  );
}
