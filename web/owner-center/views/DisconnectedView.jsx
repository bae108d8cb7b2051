import { Button, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import PageTitle from '../../shared/components/PageTitle';

export default function DisconnectedView() {
  const { t } = useTranslation();

  return (
    <Stack ta="center">
      <PageTitle>{t('counter.disconnectedTitle')}</PageTitle>
      <Text c="dimmed">{t('counter.disconnected')}</Text>
      <Button component={Link} to="/sign-in" variant="default">
        {t('counter.signInAsOwner')}
      </Button>
    </Stack>
  );
}
