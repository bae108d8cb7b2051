import { useIsForeground } from '@hanip/client';
import { DEFAULT_CENTRE, MAP_DEBOUNCE_MS } from '@hanip/rules';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { isInView, viewportAround, withPositiveSpan } from '../../config/viewports';
import useDevice from '../../hooks/useDevice';
import { selectLastViewport, viewportChanged } from '../../redux/slices/map.slice';
import usePosition from '../location/usePosition';

// Opens the map where it was left, and moves it to the user. `viewport` is where the map last
// stopped, and `settledViewport` where it has stayed for long enough to fetch its shops.
export default function useMapCamera(mapRef, aspectRatio) {
  const dispatch = useDispatch();
  const { platform } = useDevice();
  const position = usePosition();
  const isForeground = useIsForeground();
  const lastViewport = useSelector(selectLastViewport);
  const [openedOnLastViewport] = useState(lastViewport !== null);
  const [defaultViewport] = useState(() => viewportAround(DEFAULT_CENTRE, aspectRatio));
  const settledViewport = lastViewport ?? defaultViewport;
  const [viewport, setViewport] = useState(settledViewport);

  // Covered by another screen, Android's map leaks its renderer and can drop every later marker
  // (react-native-maps#5178).
  const isMapMounted = useIsFocused() || platform !== 'android';
  const [isMapReady, setIsMapReady] = useState(false);
  if (isMapReady && !isMapMounted) setIsMapReady(false);

  const awaitsFirstPosition = useRef(true);
  const wasInViewOnLeaving = useRef(false);

  const settle = useDebouncedCallback((area) => dispatch(viewportChanged(area)), MAP_DEBOUNCE_MS);

  const handleMove = useCallback(
    (reported) => {
      const area = withPositiveSpan(reported);
      setViewport(area);
      settle(area);
    },
    [settle],
  );

  // A position that comes late must not pull the map from where the user has put it.
  const stopFollowing = useCallback(() => {
    awaitsFirstPosition.current = false;
    wasInViewOnLeaving.current = false;
  }, []);

  const centreOn = useCallback(
    (point) => {
      const area = viewportAround(point, aspectRatio);
      stopFollowing();
      // The map does not always report a move. When it does, its report replaces this one.
      handleMove(area);
      mapRef.current.animateToRegion(area);
    },
    [mapRef, aspectRatio, handleMove, stopFollowing],
  );

  useEffect(() => {
    if (!isForeground && position) wasInViewOnLeaving.current = isInView(position, viewport);
  }, [isForeground, position, viewport]);

  useEffect(() => {
    if (!isMapReady || !position) return;
    const hasTravelled = wasInViewOnLeaving.current && !isInView(position, viewport);
    if (awaitsFirstPosition.current || hasTravelled) centreOn(position);
  }, [isMapReady, position, viewport, centreOn]);

  return {
    viewport,
    settledViewport,
    openedOnLastViewport,
    isMapMounted,
    centreOn,
    handleReady: () => setIsMapReady(true),
    handleMove,
    handleTouch: stopFollowing,
  };
}
