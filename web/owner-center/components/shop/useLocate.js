import { AppError } from '@hanip/client';
import { MAX_ACCURACY_METRES, SECOND_MS } from '@hanip/rules';
import { useMutation } from '@tanstack/react-query';

const OPTIONS = { enableHighAccuracy: true, timeout: 15 * SECOND_MS };
// About 10 cm.
const DECIMALS = 6;

function readCoordinates() {
  return new Promise((resolve, reject) => {
    function refuse(cause) {
      const code = cause.code === cause.PERMISSION_DENIED ? 'LOCATION_DENIED' : 'LOCATION_FAILED';
      reject(new AppError(code, { cause }));
    }
    navigator.geolocation.getCurrentPosition(({ coords }) => resolve(coords), refuse, OPTIONS);
  });
}

async function locate() {
  const { latitude, longitude, accuracy } = await readCoordinates();
  // A shop placed by a rough fix would turn its own customers away as too far.
  if (accuracy > MAX_ACCURACY_METRES) throw new AppError('LOCATION_ROUGH');
  return { lat: Number(latitude.toFixed(DECIMALS)), lng: Number(longitude.toFixed(DECIMALS)) };
}

export default function useLocate(onLocated) {
  return useMutation({ mutationFn: locate, onSuccess: onLocated });
}
