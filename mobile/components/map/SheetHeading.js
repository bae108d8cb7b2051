import { MAX_MAP_SHOPS } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../layout/Row';
import Text from '../Text';

export default function SheetHeading({ count, isFromUser, isCapped }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Row gap={0} style={styles.row}>
        <Text role="heading" bold size="large">
          {t('map.count', { count })}
        </Text>
        <Text size="caption" color="quiet">
          {isFromUser ? t('map.nearestFirst') : t('map.fromCentre')}
        </Text>
      </Row>
      {isCapped && (
        <Text size="small" color="link">
          {t('map.zoomIn', { max: MAX_MAP_SHOPS })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingBottom: 4 },
  row: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
