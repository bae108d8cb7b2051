import { useTranslation } from 'react-i18next';
import { Navigate, useSearchParams } from 'react-router';
import Columns from '../../shared/components/Columns';
import Page from '../../shared/components/Page';
import Section from '../../shared/components/Section';
import pages from '../pages';

export default function SearchView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const q = params.get('q');
  const searchedPages = pages.filter((page) => page.SearchResults);

  if (!q) return <Navigate to="/" replace />;

  return (
    <Page title={t('search.title')} intro={t('search.intro', { q })}>
      <Columns>
        {searchedPages.map(({ name, SearchResults }) => (
          <Section key={name} title={t(`${name}.title`)}>
            <SearchResults q={q} />
          </Section>
        ))}
      </Columns>
    </Page>
  );
}
