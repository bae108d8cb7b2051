import { useIsForeground, useIsOnline } from '@hanip/client';
import { isAccurate, metresBetween } from '@hanip/rules';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { useRecordLocationUse } from '../../api/location';
import useDevice from '../../hooks/useDevice';
import { useLocationPermission } from '../permissions';

// Smaller moves are mostly noise, and each would redraw every distance on the screen.
const STEP_METRES = 10;

const PositionContext = createContext(null);
const LastAccurateContext = createContext(null);

// One watch on the phone's position, shared by every screen that shows a distance.
export function PositionProvider({ isEnabled, children }) {
  const { location } = useDevice();
  const { granted } = useLocationPermission();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const { mutate: recordUse } = useRecordLocationUse();
  const [position, setPosition] = useState(null);
  const lastAccurate = useRef(null);
  const isAllowed = isEnabled && granted;

  // Korean law wants each use of a position on record.
  useEffect(() => {
    if (isAllowed && isForeground && isOnline) recordUse();
  }, [recordUse, isAllowed, isForeground, isOnline]);

  useEffect(() => {
    if (!isAllowed || !isForeground) return;

    function remember(fix) {
      if (fix && isAccurate(fix)) lastAccurate.current = fix;
    }

    // A maps app may have led the user here. Its last position is read before the watch starts,
    // since indoors the watch would replace it with a rough one.
    location.getLastKnownPosition().then(remember);
    return location.watchPosition((fix) => {
      remember(fix);
      setPosition((shown) => (shown && metresBetween(shown, fix) < STEP_METRES ? shown : fix));
    });
  }, [location, isAllowed, isForeground]);

  return (
    <PositionContext value={isAllowed ? position : null}>
      <LastAccurateContext value={lastAccurate}>{children}</LastAccurateContext>
    </PositionContext>
  );
}

// Where the user is, or null.
export default function usePosition() {
  return useContext(PositionContext);
}

// A ref to the latest position that was accurate enough for a visit, however old it is, or to null.
export function useLastAccuratePosition() {
  return useContext(LastAccurateContext);
}
