import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { colors } from '../themes';

export default function Frosted({ style, children }) {
  return (
    <BlurView intensity={30} tint="light" style={style}>
      <View style={styles.frost}>{children}</View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  frost: { backgroundColor: colors.frost },
});
