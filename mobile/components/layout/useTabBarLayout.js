import { GUTTER } from '../themes';
import useBottomInset from './useBottomInset';

const HEIGHT = 70;

// Where the floating tabs sit, and the room that content must leave to stay clear of them.
export default function useTabBarLayout() {
  const bottom = useBottomInset();
  return { height: HEIGHT, bottom, clearance: bottom + HEIGHT + GUTTER };
}
