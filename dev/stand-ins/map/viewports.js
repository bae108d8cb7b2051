import { TILE_SIZE } from './streets';

// react-native-maps takes a viewport: the centre and spans of the map inside its padding.
// pigeon-maps takes a camera: the centre and zoom of the whole map. `frame` relates the two.
export function frameOf({ width, height }, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  return {
    width: width - left - right,
    height: height - top - bottom,
    shiftEast: (left - right) / 2,
    shiftNorth: (bottom - top) / 2,
  };
}

export function cameraOf({ latitude, longitude, latitudeDelta, longitudeDelta }, frame) {
  const widest = degreesPerPixel(0, latitude);
  const zoom = Math.log2(
    Math.min(
      (widest.lat * frame.height) / latitudeDelta,
      (widest.lng * frame.width) / longitudeDelta,
    ),
  );
  const pixel = degreesPerPixel(zoom, latitude);
  return {
    center: [latitude - frame.shiftNorth * pixel.lat, longitude - frame.shiftEast * pixel.lng],
    zoom,
  };
}

export function viewportOf({ center: [lat, lng], zoom }, frame) {
  const pixel = degreesPerPixel(zoom, lat);
  return {
    latitude: lat + frame.shiftNorth * pixel.lat,
    longitude: lng + frame.shiftEast * pixel.lng,
    latitudeDelta: frame.height * pixel.lat,
    longitudeDelta: frame.width * pixel.lng,
  };
}

function degreesPerPixel(zoom, latitude) {
  const lng = 360 / (TILE_SIZE * 2 ** zoom);
  return { lng, lat: lng * Math.cos((latitude * Math.PI) / 180) };
}
