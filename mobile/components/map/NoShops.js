import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useTabBarLayout from '../layout/useTabBarLayout';
import EmptyState from '../states/EmptyState';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';

const HEIGHT_WITH_PICTURE = 220;

// An area is called empty only once the server has said so.
export default function NoShops({ query, isFiltered, sheetHeight }) {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const compact = sheetHeight - clearance < HEIGHT_WITH_PICTURE;

  if (!query.data) {
    const skeleton = <SkeletonRows pictureSize={72} Frame={View} />;
    return <QueryFallback query={query} skeleton={skeleton} compact={compact} />;
  }
  return (
    <EmptyState
      icon="storefront-outline"
      message={t('map.empty')}
      hint={isFiltered ? t('map.emptyCategoryHint') : t('map.emptyHint')}
      compact={compact}
    />
  );
}
