import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import FieldError from '../form/FieldError';
import Icon from '../Icon';
import Row from '../layout/Row';
import { STAR_NUMBERS } from './Stars';
import Text from '../Text';
import Touchable from '../Touchable';

export default function StarsField({ value, error, isLocked, onChange }) {
  const { t } = useTranslation();
  const hasJustAppeared = useDoubleTapLock();

  return (
    <View style={styles.field}>
      <Text role="heading" bold size="large">
        {t('writeReview.howWasIt')}
      </Text>
      <Row role="radiogroup" gap={0}>
        {STAR_NUMBERS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('reviews.stars', { count })}
            aria-checked={count === value}
            disabled={isLocked || hasJustAppeared}
            onPress={() => onChange(count)}
          >
            <Icon name={count <= value ? 'star' : 'star-outline'} size={46} color="orange" />
          </Touchable>
        ))}
      </Row>
      <FieldError centred error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 6 },
});
