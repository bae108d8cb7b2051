import { serverNow } from '@hanip/client';
import { DAY_MS, HOUR_MS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { useShops } from '../../api/shops';
import ListRow from '../lists/ListRow';
import PagedList from '../lists/PagedList';
import ShopTag from './ShopTag';

export default function ShopList({ q, state, empty }) {
  const { t } = useTranslation();

  function describeWait({ waitingAs, approvedDetails, statusSince }) {
    if (!waitingAs) return null;
    if (waitingAs === 'renamed') return t('shops.was', { value: approvedDetails.name });

    const waited = serverNow() - new Date(statusSince);
    if (waited >= DAY_MS) return t('shops.waitingDays', { count: Math.floor(waited / DAY_MS) });
    if (waited >= HOUR_MS) return t('shops.waitingHours', { count: Math.floor(waited / HOUR_MS) });
    return t('shops.justArrived');
  }

  return (
    <PagedList query={useShops({ q, state })} empty={empty}>
      {(shop) => (
        <ListRow
          to={`/shops/${shop.id}`}
          title={shop.name}
          facts={[t(`categories.${shop.category}`), shop.regionName, describeWait(shop)]}
          tag={<ShopTag shop={shop} />}
        />
      )}
    </PagedList>
  );
}
