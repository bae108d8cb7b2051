import { useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../components/layout/Screen';
import CategoryBar from '../components/map/CategoryBar';
import LocateButton from '../components/map/LocateButton';
import LocationBanner from '../components/map/LocationBanner';
import NoShops from '../components/map/NoShops';
import RegionBanner from '../components/map/RegionBanner';
import ShopMap from '../components/map/ShopMap';
import ShopSheet from '../components/map/ShopSheet';
import StaleBanner from '../components/states/StaleBanner';
import { GUTTER, HEADER_HEIGHT } from '../components/themes';
import useMapCamera from '../components/map/useMapCamera';
import useOfferingShops from '../components/map/useOfferingShops';

const SHEET_SHARE = 0.42;

export default function MapView() {
  const mapRef = useRef(null);
  const camera = useMapCamera(mapRef);
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  const bottom = Math.round(useWindowDimensions().height * SHEET_SHARE);
  const padding = { top, bottom, left: 0, right: 0 };
  const [category, setCategory] = useState(null);
  const { query, centre, shops, isCapped } = useOfferingShops(category);
  const hasSomethingToShow = shops.length > 0 || query.data !== undefined;

  return (
    <Screen>
      <ShopMap ref={mapRef} camera={camera} shops={shops} padding={padding} />
      <CategoryBar selected={category} onSelect={setCategory} />
      <LocateButton above={padding.bottom} onLocate={camera.centreOn} />
      <View style={styles.banners}>
        {hasSomethingToShow && <StaleBanner query={query} />}
        <RegionBanner centre={centre} onGoTo={camera.centreOn} />
        <LocationBanner openedOnLastViewport={camera.openedOnLastViewport} />
      </View>
      <ShopSheet
        shops={shops}
        centre={centre}
        isCapped={isCapped}
        empty={
          <NoShops query={query} isFiltered={category !== null} sheetHeight={padding.bottom} />
        }
        top={padding.top}
        restingHeight={padding.bottom}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 8, marginTop: 10, marginHorizontal: GUTTER },
});
