import { StyleSheet } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import Icon from '../Icon';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import Text from '../Text';
import { colors, radii, shadows } from '../themes';

// An action is { title, onPress }.
export default function Banner({ icon, message, action, style }) {
  useAnnouncement(message);
  return (
    <Row gap={10} style={[styles.banner, style]}>
      <Icon name={icon} size={22} color="link" />
      <Text size="small" style={styles.message}>
        {message}
      </Text>
      {action && <LinkButton style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.cream,
    boxShadow: shadows.card,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: { maxWidth: '40%' },
});
