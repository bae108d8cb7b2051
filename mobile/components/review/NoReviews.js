import { useTranslation } from 'react-i18next';
import Card from '../Card';
import EmptyState from '../states/EmptyState';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';

export default function NoReviews({ query }) {
  const { t } = useTranslation();

  if (!query.data) {
    return <QueryFallback query={query} skeleton={<SkeletonRows count={2} pictureSize={44} />} />;
  }
  return (
    <Card>
      <EmptyState
        icon="comment-text-outline"
        message={t('reviews.empty')}
        hint={t('reviews.emptyHint')}
      />
    </Card>
  );
}
