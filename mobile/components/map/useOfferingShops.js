import { useNowAtDeadlines } from '@hanip/client';
import { MAX_MAP_SHOPS } from '@hanip/rules';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useShopsInArea } from '../../api/map';
import { selectBbox, selectViewport } from '../../redux/slices/map.slice';

// The shops that the map shows. Each goes by itself when its offer ends.
export default function useOfferingShops(category) {
  const bbox = useSelector(selectBbox);
  const { latitude, longitude } = useSelector(selectViewport);
  const { query, shops } = useShopsInArea({ bbox, category, isVisible: useIsFocused() });
  const now = useNowAtDeadlines(shops.map((shop) => shop.endsAt));

  const offering = shops.filter((shop) => new Date(shop.endsAt) > now);
  return {
    query,
    centre: { lat: latitude, lng: longitude },
    // The server filters too; doing it here makes the chips answer at once, and offline.
    shops: category ? offering.filter((shop) => shop.category === category) : offering,
    isCapped: shops.length === MAX_MAP_SHOPS,
  };
}
