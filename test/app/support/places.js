import { DEFAULT_CENTRE } from '@hanip/rules';
import { northOf } from '../../../server/test/support/places';

export { JEJU } from '../../../server/test/support/places';

// The phone and every new shop start in Hongdae, from where Gangnam is out of view.
export const HONGDAE = DEFAULT_CENTRE;
export const GANGNAM = { lat: 37.4979, lng: 127.0276 };

export function metresNorth(metres) {
  return northOf(HONGDAE, metres);
}
