import { Button } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import Notice from '../../../shared/components/Notice';

// A row opened from Search brings the search with it. This says so, and leads to the whole list.
export default function SearchNotice({ listPath }) {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const q = params.get('q');
  if (!q) return null;

  const showAll = (
    <Button component={Link} to={listPath} variant="subtle" size="sm" px="xs">
      {t('lists.showAll')}
    </Button>
  );
  return (
    <Notice icon={mdiMagnify} action={showAll}>
      {t('search.intro', { q })}
    </Notice>
  );
}
