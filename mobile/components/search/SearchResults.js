import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useShopSearch, useUpcoming } from '../../api/search';
import useAnnouncement from '../../hooks/useAnnouncement';
import useBottomInset from '../layout/useBottomInset';
import LinkButton from '../LinkButton';
import EmptyState from '../states/EmptyState';
import NextPage from '../states/NextPage';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';
import StaleBanner from '../states/StaleBanner';
import useLoadMore from '../states/useLoadMore';
import usePullToRefresh from '../states/usePullToRefresh';
import Text from '../Text';
import { GUTTER } from '../themes';
import SearchRow from './SearchRow';

// Few enough that the list of all shops starts on the first screen.
const FOLDED_UPCOMING = 4;

function NoResults({ text }) {
  const { t } = useTranslation();
  const message = text ? t('search.noMatch') : t('search.noShops');
  useAnnouncement(message);
  return (
    <EmptyState
      icon="store-search-outline"
      message={message}
      hint={text ? t('search.noMatchHint') : t('search.noShopsHint')}
    />
  );
}

// The shops that match `text`. With none, what is coming up around `origin`, and then every shop.
export default function SearchResults({ origin, text, startsUnfolded, notice }) {
  const { t } = useTranslation();
  const search = useShopSearch(origin, text);
  const upcoming = useUpcoming(origin);
  const queries = text ? [search] : [search, upcoming];
  const pullToRefresh = usePullToRefresh(queries);
  const loadMore = useLoadMore(search);
  const paddingBottom = useBottomInset();
  const [isUnfolded, setIsUnfolded] = useState(startsUnfolded);

  // Both lists appear together, so that the upper one doesn't push a row from under a finger.
  const isLoaded = queries.every((query) => query.data);
  const status = {
    isPaused: queries.some((query) => query.isPaused),
    isError: queries.some((query) => query.isError && !query.isFetchNextPageError),
    error: search.error ?? upcoming.error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };

  function listSections() {
    if (!isLoaded) return [];
    if (text) return [{ key: 'matches', data: search.data }];

    const shown = isUnfolded ? upcoming.data : upcoming.data.slice(0, FOLDED_UPCOMING);
    return [
      {
        key: 'upcoming',
        title: t('search.upcoming'),
        data: shown,
        isFolded: shown.length < upcoming.data.length,
      },
      { key: 'all', title: t('search.all'), data: search.data },
    ];
  }

  return (
    <SectionList
      // Each text's shops start from the top.
      key={text}
      testID="search-results"
      sections={listSections().filter(({ data }) => data.length > 0)}
      renderItem={({ item, section }) => (
        <SearchRow shop={item} showsNextOnly={section.key === 'upcoming'} />
      )}
      renderSectionHeader={({ section: { title } }) =>
        title && (
          <Text role="heading" bold size="large" style={styles.heading}>
            {title}
          </Text>
        )
      }
      renderSectionFooter={({ section }) =>
        section.isFolded && (
          <LinkButton
            title={t('search.allUpcoming', { total: upcoming.data.length })}
            onPress={() => setIsUnfolded(true)}
          />
        )
      }
      ListHeaderComponent={
        <View style={styles.notices}>
          {isLoaded && <StaleBanner query={status} />}
          {notice}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          {isLoaded ? (
            <NoResults text={text} />
          ) : (
            <QueryFallback query={status} skeleton={<SkeletonRows count={6} Frame={View} />} />
          )}
        </View>
      }
      ListFooterComponent={<NextPage query={search} />}
      onEndReached={loadMore}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  notices: { gap: 8 },
  heading: { marginTop: 12, marginBottom: 2 },
  empty: { flexGrow: 1, marginTop: 12 },
});
