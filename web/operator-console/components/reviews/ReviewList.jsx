import { useTranslation } from 'react-i18next';
import Tag from '../../../shared/components/Tag';
import { formatDate } from '../../../shared/config/format';
import { useReviews } from '../../api/reviews';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';

export default function ReviewList({ empty, ...filters }) {
  const { t } = useTranslation();

  return (
    <PagedList query={useReviews(filters)} empty={empty}>
      {({ id, text, shopName, stars, createdAt, hiddenUntil }) => (
        <ListRow
          to={`/reviews/${id}`}
          title={text}
          facts={[shopName, `★ ${stars}`, formatDate(createdAt)]}
          tag={hiddenUntil && <Tag tone="quiet">{t('reviews.states.hidden')}</Tag>}
        />
      )}
    </PagedList>
  );
}
