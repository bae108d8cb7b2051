import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import useLoadMore from './useLoadMore';
import usePullToRefresh from './usePullToRefresh';
import useRefetchOnReturn from './useRefetchOnReturn';
import useTabBarLayout from '../layout/useTabBarLayout';
import { GUTTER } from '../themes';
import NextPage from './NextPage';
import QueryFallback from './QueryFallback';
import SkeletonRows from './SkeletonRows';
import StaleBanner from './StaleBanner';

// A tab's list of cards, in all its states. A header's own query is refreshed along with it.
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
