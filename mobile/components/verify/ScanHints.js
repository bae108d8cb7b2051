import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import Icon from '../Icon';
import Row from '../layout/Row';
import ScrollingBody from '../layout/ScrollingBody';
import Text from '../Text';
import { GUTTER, colors, radii } from '../themes';

function ProgressMark({ progress }) {
  if (progress === 'located') return <Icon name="crosshairs-gps" size={18} color="goodOnDark" />;
  if (progress === 'unlocated') return <Icon name="crosshairs-question" size={18} color="gold" />;
  return <ActivityIndicator aria-hidden color={colors.white} />;
}

export default function ScanHints({ shopName, progress }) {
  const { t } = useTranslation();
  const progressText = t(`verify.progress.${progress}`);
  useAnnouncement(progressText);

  return (
    <ScrollingBody style={styles.hints}>
      <View style={styles.plate}>
        <Text bold centred size="large" color="white">
          {shopName ? t('verify.scan', { shop: shopName }) : t('verify.scanAnyShop')}
        </Text>
        <Text centred size="small" color="white">
          {t('verify.scanHint')}
        </Text>
      </View>
      <Row gap={6} style={styles.plate}>
        <ProgressMark progress={progress} />
        <Text size="small" color="white">
          {progressText}
        </Text>
      </Row>
    </ScrollingBody>
  );
}

const styles = StyleSheet.create({
  hints: { alignItems: 'center', gap: 10 },
  // The camera may be looking at a white wall, so the words bring their own ground.
  plate: {
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
});
