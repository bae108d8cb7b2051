import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShopReviews } from '../../api/reviews';
import BookmarkButton from '../bookmarks/BookmarkButton';
import Card from '../Card';
import Header from '../layout/Header';
import Row from '../layout/Row';
import RatingSummary from '../review/RatingSummary';
import ReviewCard from '../review/ReviewCard';
import ReviewInvitation from '../review/ReviewInvitation';
import ReviewRulesLink from '../review/ReviewRulesLink';
import EmptyState from '../states/EmptyState';
import NextPage from '../states/NextPage';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';
import useLoadMore from '../states/useLoadMore';
import usePullToRefresh from '../states/usePullToRefresh';
import { GUTTER, HEADER_HEIGHT, radii } from '../themes';
import { useCarouselHeight } from './PhotoCarousel';
import ShareButton from './ShareButton';
import ShopOverview from './ShopOverview';

// The shop's count includes the reviews that are hidden from this reader.
function NoReviews({ query, count }) {
  const { t } = useTranslation();

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonRows count={2} pictureSize={44} />} />;
  }
  return (
    <Card>
      <EmptyState
        icon="comment-text-outline"
        message={count > 0 ? t('reviews.allHidden') : t('reviews.empty')}
        hint={count > 0 ? t('reviews.allHiddenHint') : t('reviews.emptyHint')}
      />
    </Card>
  );
}

// One list: the shop is its header, and the reviews are its rows.
export default function ShopPage({ query }) {
  const shop = query.data;
  const reviews = useShopReviews(shop.id);
  const pullToRefresh = usePullToRefresh([query, reviews]);
  const loadMore = useLoadMore(reviews);

  const listRef = useRef(null);
  const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const panelTop = useCarouselHeight(shop) - radii.panel;
  const [overviewHeight, setOverviewHeight] = useState(0);
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  // The shop is refetched more often than its reviews, so a new count fetches them too.
  const { refetch } = reviews;
  useEffect(() => {
    refetch({ cancelRefetch: false });
  }, [refetch, shop.ratingCount]);

  function handleScroll({ nativeEvent }) {
    setIsPastPhoto(nativeEvent.contentOffset.y > panelTop - headerHeight);
  }

  const aboveReviews = (
    <>
      <ShopOverview
        query={query}
        onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}
        onSeeReviews={() =>
          listRef.current.scrollToOffset({ offset: overviewHeight - headerHeight })
        }
      />
      {shop.ratingCount > 0 && (
        <>
          <RatingSummary shop={shop} style={styles.spaced} />
          <ReviewRulesLink style={styles.rules} />
        </>
      )}
      {shop.reviewableVisitId && (
        <ReviewInvitation visitId={shop.reviewableVisitId} style={styles.spaced} />
      )}
    </>
  );

  return (
    <>
      <Header
        look={isPastPhoto ? 'plain' : 'overColour'}
        title={isPastPhoto && shop.name}
        action={
          !query.isPlaceholderData && (
            <Row gap={8}>
              {!isPastPhoto && <ShareButton shop={shop} />}
              <BookmarkButton shop={shop} fill={isPastPhoto ? 'chip' : 'white'} />
            </Row>
          )
        }
        style={styles.header}
      />
      <FlatList
        ref={listRef}
        testID="shop-page"
        data={reviews.data}
        renderItem={({ item }) => (
          <ReviewCard review={item} shopId={shop.id} style={styles.spaced} />
        )}
        ListHeaderComponent={aboveReviews}
        ListEmptyComponent={
          <View style={styles.spaced}>
            <NoReviews query={reviews} count={shop.ratingCount} />
          </View>
        }
        ListFooterComponent={<NextPage query={reviews} />}
        onEndReached={loadMore}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
        progressViewOffset={headerHeight}
        {...pullToRefresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  content: { paddingBottom: GUTTER },
  rules: { alignSelf: 'flex-end', marginBottom: -12, paddingHorizontal: 2 * GUTTER },
  spaced: { marginTop: 12, marginHorizontal: GUTTER },
});
