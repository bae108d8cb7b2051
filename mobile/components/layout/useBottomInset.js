import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../themes';

// Clears the home bar, and leaves a margin on phones that have none.
export default function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}
