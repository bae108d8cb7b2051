import { createContext, use } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useControls } from '../controls';
import { myPosition } from '../location';

const Projection = createContext(null);

// pigeon-maps hands its projection to its own children only. This passes it on to any depth.
export function MarkerLayer({ latLngToPixel, children }) {
  return <Projection value={{ latLngToPixel }}>{children}</Projection>;
}

export function Marker({
  coordinate,
  size,
  anchor,
  zIndex,
  onPress,
  accessibilityLabel,
  children,
}) {
  const [x, y] = use(Projection).latLngToPixel([coordinate.latitude, coordinate.longitude]);
  const corner = { left: x - size.width * anchor.x, top: y - size.height * anchor.y };

  return (
    <div className="pigeon-drag-block">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        testID="pin"
        onPress={onPress}
        style={[styles.marker, size, corner, { zIndex }]}
      >
        {children}
      </Pressable>
    </div>
  );
}

export function UserDot() {
  const position = myPosition(useControls());
  if (!position) return null;

  const [left, top] = use(Projection).latLngToPixel([position.lat, position.lng]);
  return <View style={[styles.dot, { left, top }]} />;
}

const styles = StyleSheet.create({
  // A phone draws a marker into a picture of exactly its size.
  marker: { position: 'absolute', overflow: 'hidden' },
  dot: {
    position: 'absolute',
    width: 20,
    height: 20,
    margin: -10,
    borderRadius: 10,
    borderWidth: 3,
    borderColor: '#FFFFFF',
    backgroundColor: '#007AFF',
    boxShadow: '0 0 0 12px rgba(0, 122, 255, 0.16)',
  },
});
