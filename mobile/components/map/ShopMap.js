import { StyleSheet, View } from 'react-native';
import { useLocationPermission } from '../../hooks/permissions';
import useDevice from '../../hooks/useDevice';
import useOpenShop from '../shop/useOpenShop';
import ShopPin from './ShopPin';

// A marker is drawn once, so it needs a new key when anything it shows changes.
function pinKey(shop) {
  return [shop.id, shop.name, shop.serviceItemName, shop.category].join();
}

export default function ShopMap({ ref, camera, shops, padding }) {
  const { Map } = useDevice();
  const location = useLocationPermission();
  const openShop = useOpenShop();
  // Native maps can lose markers that change places among their siblings.
  const inStableOrder = [...shops].sort((one, other) => (one.id < other.id ? -1 : 1));

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={camera.handleTouch}>
      <Map
        ref={ref}
        initialRegion={camera.initialRegion}
        onMapReady={camera.handleReady}
        onRegionChangeComplete={camera.handleMove}
        showsUserLocation={location.granted}
        mapPadding={padding}
        style={StyleSheet.absoluteFill}
      >
        {inStableOrder.map((shop) => (
          <ShopPin key={pinKey(shop)} shop={shop} onOpen={openShop} />
        ))}
      </Map>
    </View>
  );
}
