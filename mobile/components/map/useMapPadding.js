import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../themes';

const SHEET_SHARE = 0.42;

// The edges of the map that the category bar and the resting list cover.
export default function useMapPadding() {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return {
    top: insets.top + HEADER_HEIGHT,
    bottom: Math.round(height * SHEET_SHARE),
    left: 0,
    right: 0,
  };
}
