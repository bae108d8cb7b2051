import { MAX_SEARCH_LENGTH, searchQuerySchema } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import Screen from '../components/layout/Screen';
import usePosition from '../components/location/usePosition';
import RegionBanner from '../components/map/RegionBanner';
import SearchHeader from '../components/search/SearchHeader';
import SearchResults from '../components/search/SearchResults';
import EmptyState from '../components/states/EmptyState';
import { centreOf } from '../config/viewports';
import { selectViewport } from '../redux/slices/map.slice';

const TYPING_PAUSE_MS = 200;

// The map's search field opens this screen for typing. Its link to what is coming up opens it for
// reading, and names the place as `upcomingAround`.
export default function SearchView({ route }) {
  const upcomingAround = route.params?.upcomingAround;
  const { t } = useTranslation();
  const position = usePosition();
  const viewport = useSelector(selectViewport);
  // Chosen once, so that the list doesn't reorder while its reader walks.
  const [origin, setOrigin] = useState(() => {
    const { lat, lng } = upcomingAround ?? position ?? centreOf(viewport);
    return { lat, lng };
  });

  const [typed, setTyped] = useState('');
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data: text, error } = searchQuerySchema.shape.q.safeParse(settled);
  const isTooLong = error?.issues.some(({ message }) => message === 'tooLong');

  return (
    <Screen hasForm>
      <SearchHeader text={typed} onChange={setTyped} autoFocus={!upcomingAround} />
      {error ? (
        <EmptyState
          icon="store-search-outline"
          message={
            isTooLong ? t('search.tooLong', { max: MAX_SEARCH_LENGTH }) : t('search.noMatch')
          }
        />
      ) : (
        <SearchResults
          origin={origin}
          text={text}
          startsUnfolded={Boolean(upcomingAround)}
          notice={<RegionBanner centre={origin} onGoTo={setOrigin} />}
        />
      )}
    </Screen>
  );
}
