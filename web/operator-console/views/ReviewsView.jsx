import { mdiFlagOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import EmptyState from '../../shared/components/EmptyState';
import Page from '../../shared/components/Page';
import FilterChips from '../components/lists/FilterChips';
import FilterNotice from '../components/lists/FilterNotice';
import ListAndDetail from '../components/lists/ListAndDetail';
import SearchNotice from '../components/lists/SearchNotice';
import useFilter from '../components/lists/useFilter';
import ReviewDetail from '../components/reviews/ReviewDetail';
import ReviewList from '../components/reviews/ReviewList';

export default function ReviewsView() {
  const { t } = useTranslation();
  const [params] = useSearchParams();
  const { q, shopId } = Object.fromEntries(params);
  const state = useFilter('state', ['reported', 'hidden']);
  const isQueue = !q && !shopId;

  const empty = (
    <EmptyState
      icon={mdiFlagOutline}
      title={t('reviews.emptyTitle')}
      message={t(`reviews.empty.${state.value}`)}
    />
  );
  const list = isQueue ? (
    <ReviewList state={state.value} empty={empty} />
  ) : (
    <ReviewList q={q} shopId={shopId} />
  );

  return (
    <Page
      title={t('reviews.title')}
      action={isQueue && <FilterChips filter={state} labelsKey="reviews.states" />}
    >
      <SearchNotice listPath="/reviews" />
      {shopId && <FilterNotice listPath="/reviews">{t('lists.oneShop')}</FilterNotice>}
      <ListAndDetail list={list}>{(id) => <ReviewDetail id={id} />}</ListAndDetail>
    </Page>
  );
}
