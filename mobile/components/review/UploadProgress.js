import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import Text from '../Text';
import { colors, radii } from '../themes';

export default function UploadProgress({ number, total, fraction }) {
  const { t } = useTranslation();
  const message = t('writeReview.uploading', { number, total });
  const percent = Math.round(fraction * 100);
  useAnnouncement(message);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text centred size="caption" color="quiet">
        {message}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: colors.chip },
  fill: { height: 6, backgroundColor: colors.orange },
});
