import { useNowAtDeadlines } from '@hanip/client';
import { MAX_MAP_SHOPS, formatBbox, metresBetween } from '@hanip/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useShopsInArea } from '../../api/map';
import { boxOf, centreOf } from '../../config/viewports';
import usePosition from '../location/usePosition';

// The shops that the map shows, nearest the user first, or nearest its centre without a position.
// Each goes by itself when its offer ends.
export default function useOfferingShops(viewport, category) {
  const position = usePosition();
  const bbox = formatBbox(boxOf(viewport));
  const { query, shops: known } = useShopsInArea({ bbox, category, isVisible: useIsFocused() });
  const now = useNowAtDeadlines(known.map((shop) => shop.endsAt));

  // The server filters too; doing it here makes the chips answer at once, and offline.
  const matching = useMemo(
    () => known.filter((shop) => !category || shop.category === category),
    [known, category],
  );

  const shops = useMemo(() => {
    const origin = position ?? centreOf(viewport);
    return matching
      .filter((shop) => new Date(shop.endsAt) > now)
      .map((shop) => ({ shop, metres: metresBetween(origin, shop) }))
      .sort((one, other) => one.metres - other.metres)
      .slice(0, MAX_MAP_SHOPS)
      .map(({ shop }) => shop);
  }, [matching, now, position, viewport]);

  return { query, shops, isCapped: matching.length >= MAX_MAP_SHOPS };
}
