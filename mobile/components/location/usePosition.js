import { useIsForeground } from '@hanip/client';
import { createContext, useContext, useEffect, useState } from 'react';
import { useLocationPermission } from '../../hooks/permissions';
import useDevice from '../../hooks/useDevice';

const PositionContext = createContext(null);

// One watch on the phone's position, shared by every screen that shows a distance.
export function PositionProvider({ isEnabled, children }) {
  const { location } = useDevice();
  const { granted } = useLocationPermission();
  const isForeground = useIsForeground();
  const [position, setPosition] = useState(null);
  const isAllowed = isEnabled && granted;

  useEffect(() => {
    if (isAllowed && isForeground) return location.watchPosition(setPosition);
  }, [location, isAllowed, isForeground]);

  return <PositionContext value={isAllowed ? position : null}>{children}</PositionContext>;
}

// Where the user is, or null.
export default function usePosition() {
  return useContext(PositionContext);
}
