import { MAP_DEBOUNCE_MS } from '@hanip/rules';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { useDebouncedCallback } from 'use-debounce';
import { viewportAround } from '../../config/viewports';
import { viewportChanged, selectHasLastViewport, selectViewport } from '../../redux/slices/map.slice';
import usePosition from '../location/usePosition';

// Opens the map where it was left, moves it to the user once, and stores where it comes to rest.
export default function useMapCamera(mapRef) {
  const dispatch = useDispatch();
  const store = useStore();
  const position = usePosition();
  const [stateAtOpening] = useState(store.getState);
  const [isMapReady, setIsMapReady] = useState(false);
  const mayCentre = useRef(true);

  const handleMove = useDebouncedCallback(
    (viewport) => dispatch(viewportChanged(viewport)),
    MAP_DEBOUNCE_MS,
  );

  const centreOn = useCallback(
    (point) => {
      const viewport = viewportAround(point);
      // The map does not always report a move. When it does, its report replaces this one.
      handleMove(viewport);
      mapRef.current.animateToRegion(viewport);
    },
    [mapRef, handleMove],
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
    initialRegion: selectViewport(stateAtOpening),
    openedOnLastViewport: selectHasLastViewport(stateAtOpening),
    centreOn,
    handleReady: () => setIsMapReady(true),
    handleMove,
    handleTouch,
  };
}
