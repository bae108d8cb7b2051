import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import Halo from '../Halo';
import Text from '../Text';
import { categoryIcons, colors, radii, shadows } from '../themes';

const DISC = 40;
const SHADOW_ROOM = 4;
const SIZE = { width: 128, height: 92 };
const ANCHOR = { x: 0.5, y: (SHADOW_ROOM + DISC / 2) / SIZE.height };

// A marker has a fixed size, so its text can't grow. The list has the same words, and does.
const LINE = { size: 'caption', centred: true, numberOfLines: 1, allowFontScaling: false };

function ShopPin({ shop, onOpen }) {
  const { Marker } = useDevice();
  return (
    <Marker
      coordinate={{ latitude: shop.lat, longitude: shop.lng }}
      size={SIZE}
      anchor={ANCHOR}
      accessibilityLabel={`${shop.name}, ${shop.serviceItemName}`}
      onPress={() => onOpen(shop.id)}
    >
      <View style={styles.pin}>
        <Halo
          icon={categoryIcons[shop.category]}
          size={DISC}
          fill="orange"
          color="ink"
          style={styles.disc}
        />
        <View style={styles.label}>
          <Text bold {...LINE}>
            {shop.name}
          </Text>
          <Text color="link" {...LINE}>
            {shop.serviceItemName}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

export default memo(ShopPin);

const styles = StyleSheet.create({
  pin: { ...SIZE, alignItems: 'center', gap: 4, padding: SHADOW_ROOM },
  disc: { borderWidth: 2, borderColor: colors.white, boxShadow: shadows.pin },
  label: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.photo,
    backgroundColor: colors.white,
    boxShadow: shadows.pin,
  },
});
