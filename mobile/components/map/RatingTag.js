import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Row from '../layout/Row';
import Tag from '../Tag';
import Text from '../Text';
import { colors, radii } from '../themes';

export default function RatingTag({ shop }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (shop.ratingCount === 0) return <Tag tone="warm">{t('shop.unrated')}</Tag>;

  const rating = format.rating(shop.ratingAvg);
  return (
    <Row gap={2} style={styles.tag}>
      <Text bold size="caption" aria-label={t('shop.rated', { rating })}>
        {rating}
      </Text>
      <Icon name="star" size={14} color="orange" />
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.cream,
  },
});
