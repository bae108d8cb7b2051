import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyState from '../states/EmptyState';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';

// An area is called empty only once the server has said so.
export default function NoShops({ query, isFiltered }) {
  const { t } = useTranslation();

  if (!query.data) {
    return (
      <QueryFallback query={query} skeleton={<SkeletonRows pictureSize={72} Frame={View} />} />
    );
  }
  return (
    <EmptyState
      icon="storefront-outline"
      message={t('map.empty')}
      hint={isFiltered ? t('map.emptyCategoryHint') : t('map.emptyHint')}
    />
  );
}
