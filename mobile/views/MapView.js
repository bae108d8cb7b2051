import { useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Row from '../components/layout/Row';
import Screen from '../components/layout/Screen';
import LocateButton from '../components/map/LocateButton';
import LocationBanner from '../components/map/LocationBanner';
import MapHeader, { MAP_HEADER_HEIGHT } from '../components/map/MapHeader';
import NoShops from '../components/map/NoShops';
import RegionBanner from '../components/map/RegionBanner';
import ScanButton from '../components/map/ScanButton';
import ShopMap from '../components/map/ShopMap';
import ShopSheet from '../components/map/ShopSheet';
import useMapCamera from '../components/map/useMapCamera';
import useOfferingShops from '../components/map/useOfferingShops';
import StaleBanner from '../components/states/StaleBanner';
import { GUTTER } from '../components/themes';
import { centreOf } from '../config/viewports';

const SHEET_SHARE = 0.42;
const GAP = 8;

export default function MapView({ navigation }) {
  const { width, height } = useWindowDimensions();
  // The header covers the top of the map, and the resting list its bottom.
  const top = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const bottom = Math.round(height * SHEET_SHARE);
  const openHeight = height - top - bottom;

  const mapRef = useRef(null);
  const camera = useMapCamera(mapRef, width / openHeight);
  const centre = centreOf(camera.settledViewport);
  const [category, setCategory] = useState(null);
  const { query, shops, isCapped } = useOfferingShops(camera.settledViewport, category);
  const hasSomethingToShow = shops.length > 0 || query.data !== undefined;

  // The expanded list stops below the notices, but always has some room to grow.
  const [noticesHeight, setNoticesHeight] = useState(0);
  const noticesRoom = noticesHeight > 0 ? Math.min(noticesHeight + 2 * GAP, 0.8 * openHeight) : 0;

  return (
    <Screen>
      <ShopMap
        ref={mapRef}
        camera={camera}
        shops={shops}
        padding={{ top, bottom, left: 0, right: 0 }}
      />
      <MapHeader
        category={category}
        onSelectCategory={setCategory}
        onSearch={() => navigation.navigate('Search')}
      />
      <Row gap={GAP} style={[styles.buttons, { bottom: bottom + GAP }]}>
        <ScanButton onPress={() => navigation.navigate('VerifyVisit')} />
        <LocateButton onLocate={camera.centreOn} />
      </Row>
      <View
        testID="map-notices"
        style={styles.notices}
        onLayout={(event) => setNoticesHeight(event.nativeEvent.layout.height)}
      >
        {hasSomethingToShow && <StaleBanner query={query} />}
        <RegionBanner centre={centre} onGoTo={camera.centreOn} />
        <LocationBanner openedOnLastViewport={camera.openedOnLastViewport} />
      </View>
      <ShopSheet
        shops={shops}
        isCapped={isCapped}
        empty={
          <NoShops
            query={query}
            centre={centre}
            isFiltered={category !== null}
            sheetHeight={bottom}
          />
        }
        top={top + noticesRoom}
        restingHeight={bottom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', right: GUTTER, pointerEvents: 'box-none' },
  notices: { gap: GAP, marginTop: GAP, marginHorizontal: GUTTER },
});
