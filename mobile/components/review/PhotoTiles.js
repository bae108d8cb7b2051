import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from '../layout/Row';
import { radii } from '../themes';

// Puts each child in a square of one row. Empty squares keep a lone photo from filling the row.
export default function PhotoTiles({ children }) {
  const tiles = Children.toArray(children);
  if (tiles.length === 0) return null;
  return (
    <Row gap={8}>
      {Array.from({ length: Math.max(tiles.length, MAX_REVIEW_PHOTOS) }, (_, index) => (
        <View key={index} style={styles.tile}>
          {tiles[index]}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, aspectRatio: 1, overflow: 'hidden', borderRadius: radii.photo },
});
