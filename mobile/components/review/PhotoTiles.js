import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { StyleSheet, View } from 'react-native';
import Row from '../layout/Row';
import { radii } from '../themes';

// A row of squares, the same size however many of them hold a photo.
export default function PhotoTiles({ photos, renderPhoto }) {
  if (photos.length === 0) return null;
  return (
    <Row gap={8}>
      {Array.from({ length: MAX_REVIEW_PHOTOS }, (_, index) => (
        <View key={index} style={styles.tile}>
          {photos[index] && renderPhoto(photos[index], index)}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 1, overflow: 'hidden', borderRadius: radii.photo },
});
