import { Button } from '@mantine/core';
import { mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Notice from '../../../shared/components/Notice';

// Says that a list holds only one shop's rows, and leads to the whole list.
export default function ShopNotice({ listPath }) {
  const { t } = useTranslation();
  const showAll = (
    <Button component={Link} to={listPath} variant="subtle" size="sm" px="xs">
      {t('lists.showAll')}
    </Button>
  );

  return (
    <Notice icon={mdiStorefrontOutline} action={showAll}>
      {t('lists.oneShop')}
    </Notice>
  );
}
