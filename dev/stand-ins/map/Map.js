import { Map as PigeonMap } from 'pigeon-maps';
import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { MarkerLayer, UserDot } from './Marker';
import { frameOf, viewportOf, cameraOf } from './viewports';
import { streetTile } from './streets';

export function Map({ style, ...props }) {
  const [size, setSize] = useState(null);

  function measure({ nativeEvent: { layout } }) {
    // A screen that another one covers measures nothing.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View testID="map" style={style} onLayout={measure}>
      {size && <MeasuredMap size={size} {...props} />}
    </View>
  );
}

function MeasuredMap({
  ref,
  size,
  initialRegion,
  mapPadding,
  showsUserLocation,
  onMapReady,
  onRegionChangeComplete,
  children,
}) {
  const frame = frameOf(size, mapPadding);
  const [camera, setCamera] = useState(() => cameraOf(initialRegion, frame));

  useImperativeHandle(ref, () => ({
    animateToRegion: (viewport) => setCamera(cameraOf(viewport, frame)),
  }));

  function settle({ center, zoom, initial }) {
    if (initial) onMapReady?.();
    else setCamera({ center, zoom });
    // The bench starts its clock at this mark.
    performance.mark('map-stopped');
    onRegionChangeComplete(viewportOf({ center, zoom }, frame));
  }

  return (
    <PigeonMap
      {...camera}
      width={size.width}
      height={size.height}
      provider={streetTile}
      maxZoom={20}
      animate={false}
      zoomSnap={false}
      attribution={false}
      onBoundsChanged={settle}
    >
      <MarkerLayer>
        {showsUserLocation && <UserDot />}
        {children}
      </MarkerLayer>
    </PigeonMap>
  );
}
