import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import FilterNotice from './FilterNotice';

// A row opened from Search brings the search with it.
export default function SearchNotice({ listPath }) {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const q = params.get('q');

  if (!q) return null;
  return <FilterNotice listPath={listPath}>{t('search.intro', { q })}</FilterNotice>;
}
