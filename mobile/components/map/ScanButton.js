import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../Button';
import { GUTTER, TOUCH_TARGET, shadows } from '../themes';

export default function ScanButton({ onPress }) {
  const { t } = useTranslation();
  return (
    <Button
      look="dark"
      icon="qrcode-scan"
      title={t('map.scan')}
      maxFontSizeMultiplier={1.5}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, paddingHorizontal: GUTTER, boxShadow: shadows.floating },
});
