import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useTabBarLayout from '../layout/useTabBarLayout';
import { GUTTER } from '../themes';
import NextPage from './NextPage';
import QueryFallback from './QueryFallback';
import SkeletonRows from './SkeletonRows';
import StaleBanner from './StaleBanner';
import useLoadMore from './useLoadMore';
import usePullToRefresh from './usePullToRefresh';

// A tab stays mounted while the user is elsewhere, so nothing else would bring it up to date.
function useRefetchOnReturn(query) {
  const refetch = query?.refetch;
  useFocusEffect(
    useCallback(() => {
      refetch?.({ cancelRefetch: false });
    }, [refetch]),
  );
}

// A list of cards, in all its states. A header's own query is refreshed along with it.
export default function QueryList({ query, headerQuery, header, empty, renderItem }) {
  const { clearance } = useTabBarLayout();
  const pullToRefresh = usePullToRefresh(headerQuery ? [query, headerQuery] : [query]);
  const loadMore = useLoadMore(query);
  useRefetchOnReturn(query);
  useRefetchOnReturn(headerQuery);
  const list = useRef(null);
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      data={query.data}
      renderItem={(row) => <View style={styles.spaced}>{renderItem(row)}</View>}
      ListHeaderComponent={
        <>
          {query.data && <StaleBanner query={query} style={styles.spaced} />}
          {header && <View style={styles.spaced}>{header}</View>}
        </>
      }
      ListEmptyComponent={
        <View style={[styles.spaced, styles.empty]}>
          {query.data ? empty : <QueryFallback query={query} skeleton={<SkeletonRows />} />}
        </View>
      }
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={loadMore}
      contentContainerStyle={[styles.content, { paddingBottom: clearance }]}
      {...pullToRefresh}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  spaced: { marginTop: 12 },
  empty: { flexGrow: 1 },
});
