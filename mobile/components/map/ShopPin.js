import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import useDevice from '../../hooks/useDevice';
import Halo from '../Halo';
import Text from '../Text';
import { categoryIcons, colors, radii, shadows } from '../themes';
import { LABEL_HEIGHT } from './layOutLabels';

// A marker's whole box takes taps, so it is no larger than its drawing and that drawing's shadow.
const SHADOW_ROOM = 2;
const RING = 2;
const DISC_SIZE = LABEL_HEIGHT - 2 * (SHADOW_ROOM + RING);
const WORDS_GAP = 5;
const END_PADDING = 8;
const MAX_WORDS_WIDTH = 112;

const DOT = { size: { width: 24, height: 24 }, anchor: { x: 0.5, y: 0.5 }, zIndex: 1 };

// A marker's size is fixed before it is drawn, so its words are estimated, a little generously.
function characterWidth(character) {
  if (/[ iljI.,'!]/.test(character)) return 4;
  if (/[frt-]/.test(character)) return 5;
  if (/[a-ln-vx-z\d]/.test(character)) return 7.2;
  if (/[A-LN-VX-Z&]/.test(character)) return 9;
  return 12;
}

export function labelWidth({ name, serviceItemName }) {
  const widthOf = (text) =>
    [...text].reduce((sum, character) => sum + characterWidth(character), 0);
  const words = Math.min(Math.max(widthOf(name), widthOf(serviceItemName)), MAX_WORDS_WIDTH);
  return LABEL_HEIGHT + WORDS_GAP + Math.ceil(words) + END_PADDING;
}

// A label on `side`, or a dot without one.
function ShopPin({ shop, lat, lng, side, onOpen }) {
  const { Marker } = useDevice();
  const marker = {
    coordinate: { latitude: lat, longitude: lng },
    accessibilityLabel: `${shop.name}, ${shop.serviceItemName}`,
    onPress: () => onOpen(shop.id),
  };

  if (!side) {
    return (
      <Marker {...marker} {...DOT}>
        <View style={styles.dot} />
      </Marker>
    );
  }

  const size = { width: labelWidth(shop), height: LABEL_HEIGHT };
  const discX = LABEL_HEIGHT / 2 / size.width;
  const anchor = { x: side === 'right' ? discX : 1 - discX, y: 0.5 };
  // The words can't grow with the phone's text size. The list has the same words, and does.
  const line = {
    size: 'caption',
    numberOfLines: 1,
    allowFontScaling: false,
    style: [styles.line, side === 'left' && styles.lineOnLeft],
  };

  return (
    <Marker {...marker} size={size} anchor={anchor} zIndex={DOT.zIndex + 1}>
      <View style={[styles.label, side === 'left' && styles.labelOnLeft]}>
        <Halo icon={categoryIcons[shop.category]} size={DISC_SIZE} fill="orange" color="ink" />
        <View style={styles.words}>
          <Text bold {...line}>
            {shop.name}
          </Text>
          <Text color="link" {...line}>
            {shop.serviceItemName}
          </Text>
        </View>
      </View>
    </Marker>
  );
}

export default memo(ShopPin);

const styles = StyleSheet.create({
  dot: {
    flex: 1,
    margin: SHADOW_ROOM,
    borderWidth: RING,
    borderColor: colors.white,
    borderRadius: radii.round,
    backgroundColor: colors.orange,
    boxShadow: shadows.pin,
  },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    margin: SHADOW_ROOM,
    padding: RING,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.pin,
  },
  labelOnLeft: { flexDirection: 'row-reverse' },
  words: { flex: 1, marginHorizontal: WORDS_GAP },
  line: { lineHeight: DISC_SIZE / 2 },
  lineOnLeft: { textAlign: 'right' },
});
