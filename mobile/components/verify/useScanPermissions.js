import { useEffect } from 'react';
import { useCameraPermission, useLocationPermission } from '../permissions';

const LOCATION_PROBLEMS = {
  undetermined: 'LOCATION_DENIED',
  denied: 'LOCATION_DENIED',
  servicesOff: 'LOCATION_SERVICES_OFF',
  approximate: 'LOCATION_APPROXIMATE',
};

// Asks once each time the scanner opens, and gives whether the answer is in. It ignores
// `canAskAgain`, which Android also turns off for a prompt that was merely dismissed. After a
// final refusal, the phone answers without a prompt.
function useAskOnce({ isKnown, wasAsked, isAsking, ask }, isNeeded) {
  const shouldAsk = isKnown && isNeeded && !wasAsked;

  useEffect(() => {
    if (shouldAsk) ask();
  }, [shouldAsk, ask]);

  return isKnown && !shouldAsk && !isAsking;
}

// Asks for the camera and then for location, and names the one that stands in the way.
export default function useScanPermissions() {
  const camera = useCameraPermission();
  const location = useLocationPermission();
  const hasCamera = camera.granted === true;
  const hasLocation = location.status === 'precise';
  const needsLocationPrompt = hasCamera && !hasLocation && location.status !== 'servicesOff';
  const isCameraAnswered = useAskOnce(camera, !hasCamera);
  const isLocationAnswered = useAskOnce(location, needsLocationPrompt);

  function findProblem() {
    if (!isCameraAnswered) return null;
    if (!hasCamera) return { kind: 'CAMERA_DENIED' };
    if (!isLocationAnswered || hasLocation) return null;
    return { kind: LOCATION_PROBLEMS[location.status] };
  }

  return { hasCamera, hasLocation, problem: findProblem() };
}
