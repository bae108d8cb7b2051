import { VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import QueryState from '../QueryState';

// A QueryState that holds back a whole page, and so stands in for its heading meanwhile.
export default function PageQueryState({ query, children }) {
  const { t } = useTranslation();

  return (
    <>
      {!query.data && <VisuallyHidden component="h1">{t('frame.fullName')}</VisuallyHidden>}
      <QueryState query={query}>{children}</QueryState>
    </>
  );
}
