import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useIsShortScreen from '../layout/useIsShortScreen';
import { colors, radii } from '../themes';

// The frame that lies over the camera's picture.
export default function Viewfinder({ isDimmed }) {
  const { width, height } = useWindowDimensions();
  const side = Math.min(width * 0.67, height * 0.33);
  const marginTop = useIsShortScreen() ? 16 : height * 0.12;

  return (
    <View
      style={[styles.frame, { width: side, height: side, marginTop }, isDimmed && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderWidth: 4,
    borderColor: colors.orange,
    borderRadius: radii.control,
  },
  dimmed: { opacity: 0.4 },
});
