import { metresBetween } from '@hanip/rules';
import useFormat from '../../hooks/useFormat';
import usePosition from './usePosition';

// How far the user is from a place, in words, or null without a position.
export default function useDistanceTo(place) {
  const format = useFormat();
  const position = usePosition();
  return position && format.distance(metresBetween(position, place));
}
