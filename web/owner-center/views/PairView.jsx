import { Button, Stack, Text } from '@mantine/core';
import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate } from 'react-router';
import Notice from '../../shared/components/Notice';
import PageTitle from '../../shared/components/PageTitle';
import { errorMessage } from '../../shared/config/errorMessages';
import { useStore } from '../../shared/config/store';
import { usePairCounter } from '../api/accounts';

// Only the button spends the code, so a messenger that opens the link to preview it can't.
export default function PairView() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const pairingCode = useLocation().hash.slice(1);
  const { token, owner, counter, drafts } = useStore();
  const pairing = usePairCounter();
  const hasFailed = pairing.isError && pairing.variables === pairingCode;

  function connect() {
    pairing.mutate(pairingCode, { onSuccess: () => navigate('/counter', { replace: true }) });
  }

  return (
    <Stack>
      <PageTitle ta="center">{t('pair.title')}</PageTitle>
      <Text ta="center" c="dimmed">
        {t('pair.intro')}
      </Text>
      {owner && (
        <Notice icon={mdiInformationOutline} title={t('pair.ownerTitle')}>
          {t('pair.signsOut', { email: owner.email })}{' '}
          {Object.keys(drafts).length > 0 && t('frame.signOutWarning')}
        </Notice>
      )}
      {token && counter && (
        <Notice icon={mdiInformationOutline}>{t('pair.replaces', { name: counter.name })}</Notice>
      )}
      {hasFailed && (
        <Notice tone="problem" icon={mdiAlertCircleOutline}>
          {pairing.error.code === 'UNAUTHORIZED' ? t('pair.unusable') : errorMessage(pairing.error)}
        </Notice>
      )}
      <Button loading={pairing.isPending} onClick={connect}>
        {t(owner ? 'pair.signOutAndConnect' : 'pair.connect')}
      </Button>
      {(token || owner) && (
        <Button component={Link} to="/" replace variant="default">
          {t(owner ? 'common.cancel' : 'pair.openToday')}
        </Button>
      )}
    </Stack>
  );
}
