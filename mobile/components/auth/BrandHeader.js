import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsShortScreen from '../layout/useIsShortScreen';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { colors } from '../themes';

const CORNER = 50;

export default function BrandHeader() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.header, isShortScreen && styles.compact]}>
      <Row gap={0}>
        <Icon name="map-marker-star" size={46} color="ink" />
        <DisplayText size="wordmark" color="ink" allowFontScaling={false}>
          hanip
        </DisplayText>
      </Row>
      {!isShortScreen && (
        <Text centred color="ink">
          {t('auth.tagline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: 2,
    paddingTop: 14,
    paddingBottom: 28,
    paddingHorizontal: 24,
    borderBottomLeftRadius: CORNER,
    borderBottomRightRadius: CORNER,
    backgroundColor: colors.gold,
  },
  compact: { paddingTop: 0, paddingBottom: 16 },
});
