import { Button } from '@mantine/core';
import { mdiFilterOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Notice from '../../../shared/components/Notice';

// Says why a list holds only some of its rows, and leads to the whole list.
export default function FilterNotice({ listPath, children }) {
  const { t } = useTranslation();
  const showAll = (
    <Button component={Link} to={listPath} variant="subtle" size="sm" px="xs" flex="none">
      {t('lists.showAll')}
    </Button>
  );

  return (
    <Notice icon={mdiFilterOutline} action={showAll}>
      {children}
    </Notice>
  );
}
