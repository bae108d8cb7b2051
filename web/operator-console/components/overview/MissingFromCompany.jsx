import { Button } from '@mantine/core';
import { mdiDomain } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Notice from '../../../shared/components/Notice';
import { useCompany } from '../../api/company';

export default function MissingFromCompany() {
  const { t } = useTranslation();
  const { data: company = {} } = useCompany();
  const missing = Object.keys(company).filter(
    (field) => company[field] === null || company[field].length === 0,
  );
  if (missing.length === 0) return null;

  const fields = missing.map((field) => t(`company.fields.${field}`)).join(', ');
  const fillIn = (
    <Button component={Link} to="/company" variant="subtle" size="sm" px="xs">
      {t('overview.fillIn')}
    </Button>
  );
  return (
    <Notice icon={mdiDomain} action={fillIn}>
      {t('overview.missing', { fields })}
    </Notice>
  );
}
