import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import { GUTTER, colors, radii, shadows } from '../themes';
import Touchable from '../Touchable';

export default function ScanButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon name="qrcode-scan" size={20} color="white" />
      <Text bold color="white" maxFontSizeMultiplier={1.5}>
        {t('map.scan')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    borderRadius: radii.round,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
});
