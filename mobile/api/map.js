import { MAX_MAP_SHOPS } from '@hanip/rules';
import {
  keepPreviousData,
  replaceEqualDeep,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import useServices from '../hooks/useServices';
import { keys } from './keys';
import { OFFERS_REFETCH_MS } from './shops';

const NO_SHOPS = [];

// TanStack matches by index, so one new shop would re-render every row after it.
function keepUnchangedShops(before = NO_SHOPS, after) {
  const known = new Map(before.map((shop) => [shop.id, shop]));
  return after.map((shop) => replaceEqualDeep(known.get(shop.id), shop));
}

// A shop may have changed its category, so its old card goes too.
function replaceCategory(known, category, shops) {
  const ids = new Set(shops.map((shop) => shop.id));
  return [...shops, ...known.filter((shop) => shop.category !== category && !ids.has(shop.id))];
}

// Until an area's reply comes, `shops` is the last map, which holds every category and outlives a
// restart.
export function useShopsInArea({ bbox, category, isVisible }) {
  const { api } = useServices();
  const queryClient = useQueryClient();

  const query = useQuery({
    queryKey: keys.area(bbox, category),
    queryFn: ({ signal }) =>
      api.get('/shops', { params: { bbox, limit: MAX_MAP_SHOPS, category }, signal }),
    structuralSharing: keepUnchangedShops,
    enabled: isVisible,
    refetchInterval: OFFERS_REFETCH_MS,
    gcTime: 0,
  });
  const { data: lastMap = NO_SHOPS } = useQuery({
    queryKey: keys.lastMap,
    queryFn: skipToken,
    structuralSharing: false,
    gcTime: Infinity,
  });

  useEffect(() => {
    if (!query.data) return;
    queryClient.setQueryData(keys.lastMap, (known = NO_SHOPS) =>
      category ? replaceCategory(known, category, query.data) : query.data,
    );
  }, [queryClient, query.data, category]);

  return { query, shops: query.data ?? lastMap };
}

// Whether Hanip is open at a point: true, false, or undefined while that isn't known.
export function useIsServed(point, { enabled }) {
  const { api } = useServices();
  const check = useQuery({
    queryKey: keys.regionCheck(point),
    queryFn: ({ signal }) => api.get('/regions/check', { params: point, signal }),
    // The last point's answer bridges the wait, so that a notice doesn't blink with every pan.
    placeholderData: keepPreviousData,
    enabled,
    refetchInterval: OFFERS_REFETCH_MS,
    gcTime: 0,
  });
  return check.isPlaceholderData && check.isPaused ? undefined : check.data?.enabled;
}
