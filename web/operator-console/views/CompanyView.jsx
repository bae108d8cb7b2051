import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../shared/components/Page';
import QueryState from '../../shared/components/QueryState';
import { useCompany } from '../api/company';
import CompanyForm from '../components/company/CompanyForm';

export default function CompanyView() {
  const { t } = useTranslation();
  // Each save starts the form afresh, with the values as the server tidied them.
  const [saves, setSaves] = useState(0);

  return (
    <Page title={t('company.title')} intro={t('company.intro')}>
      <QueryState query={useCompany()}>
        {(company) => (
          <CompanyForm key={saves} company={company} onSent={() => setSaves(saves + 1)} />
        )}
      </QueryState>
    </Page>
  );
}
