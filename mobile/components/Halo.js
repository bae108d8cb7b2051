import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import { colors, radii } from './themes';

// A disc around an icon, or around its children.
export default function Halo({ icon, size = 76, fill = 'cream', color = 'link', style, children }) {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[fill] }, style]}
    >
      {children ?? <Icon name={icon} size={Math.round(size * 0.52)} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
