import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useTabBarLayout from '../layout/useTabBarLayout';
import EmptyState from '../states/EmptyState';
import QueryFallback from '../states/QueryFallback';
import SkeletonRows from '../states/SkeletonRows';
import UpcomingLink from './UpcomingLink';

const ROOMY_HEIGHT = 220;

// An area is called empty only once the server has said so.
export default function NoShops({ query, centre, isFiltered, sheetHeight }) {
  const { t } = useTranslation();
  const { clearance } = useTabBarLayout();
  const compact = sheetHeight - clearance < ROOMY_HEIGHT;

  if (!query.data) {
    const skeleton = <SkeletonRows pictureSize={72} Frame={View} />;
    return <QueryFallback query={query} skeleton={skeleton} compact={compact} />;
  }

  const hint = isFiltered ? t('map.emptyCategoryHint') : t('map.emptyHint');
  return (
    <>
      <EmptyState compact message={t('map.empty')} hint={!compact && hint} />
      <UpcomingLink centre={centre} />
    </>
  );
}
