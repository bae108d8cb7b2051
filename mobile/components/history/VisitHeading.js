import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Row from '../layout/Row';
import Photo from '../Photo';
import Text from '../Text';
import { radii } from '../themes';

export default function VisitHeading({ visit, when, children }) {
  const format = useFormat();
  return (
    <Row>
      <Photo path={visit.photoUrl} style={styles.photo} />
      <View style={styles.besidePhoto}>
        <View style={styles.words}>
          <Text bold numberOfLines={2}>
            {visit.shopName}
          </Text>
          <Text size="small" color="quiet">
            {format.facts(visit.serviceItemName, when)}
          </Text>
        </View>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 46, height: 46, borderRadius: radii.round },
  // With large text, the children drop below the words.
  besidePhoto: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  words: { flexGrow: 1, flexBasis: 100 },
});
