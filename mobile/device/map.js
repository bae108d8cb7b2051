import { useState } from 'react';
import { View } from 'react-native';
import MapView, { Marker as MapMarker } from 'react-native-maps';

// Kept flat and facing north, so that what is in view is a plain box of coordinates.
export function Map(props) {
  return (
    <MapView
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsMyLocationButton={false}
      userInterfaceStyle="light"
      {...props}
    />
  );
}

// Android draws a marker's children into a picture, and tracking redraws it again and again. So it
// stops after layout, and a marker whose children change needs a new key.
export function Marker({ size, anchor, children, ...props }) {
  const [isLaidOut, setIsLaidOut] = useState(false);

  // Apple's map ignores the anchor, and takes an offset from the marker's middle instead.
  const centerOffset = { x: (0.5 - anchor.x) * size.width, y: (0.5 - anchor.y) * size.height };

  return (
    <MapMarker
      anchor={anchor}
      centerOffset={centerOffset}
      tracksViewChanges={!isLaidOut}
      {...props}
    >
      <View collapsable={false} style={size} onLayout={() => setIsLaidOut(true)}>
        {children}
      </View>
    </MapMarker>
  );
}
