import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '../components/layout/Screen';
import CategoryBar from '../components/map/CategoryBar';
import LocateButton from '../components/map/LocateButton';
import LocationBanner from '../components/map/LocationBanner';
import NoShops from '../components/map/NoShops';
import RegionBanner from '../components/map/RegionBanner';
import ShopMap from '../components/map/ShopMap';
import ShopSheet from '../components/map/ShopSheet';
import StaleBanner from '../components/states/StaleBanner';
import { GUTTER } from '../components/themes';
import useMapCamera from '../components/map/useMapCamera';
import useMapPadding from '../components/map/useMapPadding';
import useOfferingShops from '../components/map/useOfferingShops';

export default function MapView() {
  const mapRef = useRef(null);
  const camera = useMapCamera(mapRef);
  const padding = useMapPadding();
  const [category, setCategory] = useState(null);
  const { query, shops, isCapped } = useOfferingShops(category);
  const hasSomethingToShow = shops.length > 0 || query.data !== undefined;

  return (
    <Screen>
      <ShopMap ref={mapRef} camera={camera} shops={shops} padding={padding} />
      <CategoryBar selected={category} onSelect={setCategory} />
      <LocateButton above={padding.bottom} onLocate={camera.centreOn} />
      <View style={styles.banners}>
        {hasSomethingToShow && <StaleBanner query={query} />}
        <RegionBanner onGoTo={camera.centreOn} />
        <LocationBanner openedOnLastRegion={camera.openedOnLastRegion} />
      </View>
      <ShopSheet
        shops={shops}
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
