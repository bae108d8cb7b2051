import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';

// Stands in the place of a review that the operator has hidden.
export default function HiddenNotice({ until, isMine }) {
  const { t } = useTranslation();
  const date = useFormat().date(until);

  return (
    <Row gap={10}>
      <Icon name="eye-off-outline" size={20} color="quiet" />
      <Text size="small" color="quiet" style={styles.words}>
        {isMine ? t('reviews.yoursHidden', { date }) : t('reviews.hidden', { date })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
