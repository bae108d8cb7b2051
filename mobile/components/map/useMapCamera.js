import { MAP_DEBOUNCE_MS } from '@hanip/rules';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { regionAround } from '../../config/mapRegions';
import { regionViewed, selectHasLastRegion, selectRegion } from '../../redux/slices/map.slice';
import usePosition from '../location/usePosition';

// Opens the map where it was left, moves it to the user once, and stores where it comes to rest.
export default function useMapCamera(mapRef) {
  const dispatch = useDispatch();
  const store = useStore();
  const position = usePosition();
  const [stateAtOpening] = useState(store.getState);
  const [isMapReady, setIsMapReady] = useState(false);
  const mayCentre = useRef(true);

  const handleRegionChange = useDebouncedCallback(
    (region) => dispatch(regionViewed(region)),
    MAP_DEBOUNCE_MS,
  );

  const centreOn = useCallback(
    (point) => {
      const region = regionAround(point);
      // The map does not always report a move. When it does, its report replaces this one.
      handleRegionChange(region);
      mapRef.current.animateToRegion(region);
    },
    [mapRef, handleRegionChange],
  );

  useEffect(() => {
    if (!isMapReady || !position || !mayCentre.current) return;
    mayCentre.current = false;
    centreOn(position);
  }, [isMapReady, position, centreOn]);

  // A position that comes late must not pull the map from under the user's finger.
  function handleTouch() {
    mayCentre.current = false;
  }

  return {
    initialRegion: selectRegion(stateAtOpening),
    openedOnLastRegion: selectHasLastRegion(stateAtOpening),
    centreOn,
    handleReady: () => setIsMapReady(true),
    handleRegionChange,
    handleTouch,
  };
}
