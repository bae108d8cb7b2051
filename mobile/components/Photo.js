import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import useServices from '../hooks/useServices';
import Icon from './Icon';
import { colors } from './themes';

// A photo on our server, by its path. Without one, an icon takes its place.
export default function Photo({
  path,
  fallbackIcon = 'storefront-outline',
  iconSize = 26,
  style,
  ...props
}) {
  const { apiUrl } = useServices();

  if (!path) {
    return (
      <View style={[styles.fallback, style]}>
        <Icon name={fallbackIcon} size={iconSize} color="link" />
      </View>
    );
  }
  return <Image source={{ uri: apiUrl + path }} style={[styles.photo, style]} {...props} />;
}

const styles = StyleSheet.create({
  photo: { backgroundColor: colors.chip },
  fallback: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.cream },
});
