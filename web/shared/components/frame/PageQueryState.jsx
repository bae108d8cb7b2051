import { VisuallyHidden } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import QueryState from '../QueryState';

// A QueryState for a whole page. Until the page is drawn, it gives screen readers a heading.
export default function PageQueryState({ query, children }) {
  const { t } = useTranslation();

  return (
    <>
      {!query.data && <VisuallyHidden component="h1">{t('frame.fullName')}</VisuallyHidden>}
      <QueryState query={query}>{children}</QueryState>
    </>
  );
}
