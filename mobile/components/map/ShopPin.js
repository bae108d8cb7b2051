import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import Text from '../Text';
import { colors, radii, shadows } from '../themes';
import CategoryDisc, { DISC_SIZE } from './CategoryDisc';

const SHADOW_ROOM = 4;
const SIZE = { width: 128, height: 92 };
const ANCHOR = { x: 0.5, y: (SHADOW_ROOM + DISC_SIZE / 2) / SIZE.height };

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
        <CategoryDisc category={shop.category} />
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
  label: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.photo,
    backgroundColor: colors.white,
    boxShadow: shadows.pin,
  },
});
