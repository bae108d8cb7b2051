import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { GUTTER, colors, radii } from '../themes';

function ProgressMark({ progress }) {
  if (progress === 'located') return <Icon name="crosshairs-gps" size={18} color="goodOnDark" />;
  if (progress === 'unlocated') return <Icon name="crosshairs-question" size={18} color="gold" />;
  return <ActivityIndicator aria-hidden color={colors.white} />;
}

// The frame and the hints that lie over the camera's picture.
export default function Viewfinder({ shopName, progress }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const side = Math.min(width * 0.67, height * 0.33);
  const progressText = t(`verify.progress.${progress}`);
  useAnnouncement(progressText);

  return (
    <View style={styles.viewfinder}>
      <View style={[styles.frame, { width: side, height: side }]} />
      <View style={styles.hints}>
        <Text bold centred size="large" color="white" numberOfLines={3}>
          {t('verify.scan', { shop: shopName })}
        </Text>
        <Text centred size="small" color="white">
          {t('verify.scanHint')}
        </Text>
      </View>
      <Row gap={6} style={styles.progress}>
        <ProgressMark progress={progress} />
        <Text size="small" color="white">
          {progressText}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 0.85,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: GUTTER,
  },
  frame: {
    marginBottom: 10,
    borderWidth: 4,
    borderColor: colors.orange,
    borderRadius: radii.control,
  },
  // The camera may be looking at a white wall, so the words bring their own ground.
  hints: {
    gap: 2,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
  progress: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
});
