import { Anchor } from '@mantine/core';
import { mdiInformationOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Notice from '../../../shared/components/Notice';

export default function UnderWayNotice({ shop }) {
  const { t } = useTranslation();

  return (
    <Notice icon={mdiInformationOutline} title={t('quietHours.fromNextTime')}>
      {t('quietHours.offerCarriesOn')}
      <Anchor
        component={Link}
        to={`/shops/${shop.id}`}
        display="block"
        size="sm"
        fw={700}
        py="sm"
        mb="-sm"
        underline="always"
      >
        {t('quietHours.changeOnToday')}
      </Anchor>
    </Notice>
  );
}
