import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useDevice from '../../hooks/useDevice';
import { useLocationPermission } from '../permissions';
import useOpenShop from '../shop/useOpenShop';
import layOutLabels from './layOutLabels';
import ShopPin, { labelWidth } from './ShopPin';

// A map's reported span wavers a little during a plain pan.
const SAME_ZOOM_TOLERANCE = 0.02;

export default function ShopMap({ ref, camera, shops, padding }) {
  const { Map } = useDevice();
  const location = useLocationPermission();
  const openShop = useOpenShop();
  const places = useLabelPlaces(shops, camera.viewport);
  if (!camera.isMapMounted) return null;

  // Native maps can lose markers that change places among their siblings.
  const inStableOrder = [...shops].sort((one, other) => (one.id < other.id ? -1 : 1));

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={camera.handleTouch}>
      <Map
        ref={ref}
        initialRegion={camera.viewport}
        onMapReady={camera.handleReady}
        onRegionChangeComplete={camera.handleMove}
        showsUserLocation={location.granted}
        mapPadding={padding}
        style={StyleSheet.absoluteFill}
      >
        {inStableOrder.map((shop) => {
          const { side, lat = shop.lat, lng = shop.lng } = places.get(shop.id) ?? {};
          // A marker is drawn once, so it needs a new key when anything it shows changes.
          const key = [shop.id, shop.name, shop.serviceItemName, shop.category, side].join();
          return (
            <ShopPin key={key} shop={shop} lat={lat} lng={lng} side={side} onOpen={openShop} />
          );
        })}
      </Map>
    </View>
  );
}

// Labels keep their places through a pan or a refetch. A zoom deals them out afresh.
function useLabelPlaces(shops, viewport) {
  const { width: mapWidth } = useWindowDimensions();
  const [last, setLast] = useState({ viewport });
  if (last.shops === shops && last.viewport === viewport) return last.places;

  const zoomChange = Math.abs(viewport.longitudeDelta / last.viewport.longitudeDelta - 1);
  const previous = zoomChange < SAME_ZOOM_TOLERANCE ? last.places : undefined;
  const sized = shops.map((shop) => ({ ...shop, width: labelWidth(shop) }));
  const places = layOutLabels(sized, { viewport, mapWidth, previous });
  setLast({ shops, viewport, places });
  return places;
}
