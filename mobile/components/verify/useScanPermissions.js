import { useEffect } from 'react';
import { useCameraPermission, useLocationPermission } from '../../hooks/permissions';

const LOCATION_PROBLEMS = {
  undetermined: 'LOCATION_DENIED',
  denied: 'LOCATION_DENIED',
  servicesOff: 'LOCATION_SERVICES_OFF',
  approximate: 'LOCATION_APPROXIMATE',
};

// Asks once, if there is a reason to. Gives whether the permission's state is now settled.
function useAskOnce({ isKnown, wasAsked, isAsking, ask }, isWorthAsking) {
  const shouldAsk = isWorthAsking && !wasAsked;

  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk, ask]);

  return isKnown && !shouldAsk && !isAsking;
}

// Asks for the camera and then for location, and names the one that stands in the way.
export default function useScanPermissions() {
  const camera = useCameraPermission();
  const location = useLocationPermission();
  const isCameraSettled = useAskOnce(camera, !camera.granted && camera.canAskAgain);
  const isLocationSettled = useAskOnce(location, camera.granted && location.canAsk);

  function findProblem() {
    if (!isCameraSettled) return null;
    if (!camera.granted) return { code: 'CAMERA_DENIED' };
    if (!isLocationSettled || location.status === 'precise') return null;
    return { code: LOCATION_PROBLEMS[location.status] };
  }

  return {
    hasCamera: camera.granted === true,
    hasLocation: location.status === 'precise',
    problem: findProblem(),
  };
}
