import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FieldError from '../form/FieldError';
import Icon from '../Icon';
import Row from '../layout/Row';
import { STAR_NUMBERS } from './Stars';
import Text from '../Text';
import Touchable from '../Touchable';

export default function StarsField({ control, isLocked, onChange }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'stars', rules: { onChange } });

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
            aria-checked={count === field.value}
            disabled={isLocked}
            onPress={() => field.onChange(count)}
          >
            <Icon name={count <= field.value ? 'star' : 'star-outline'} size={46} color="orange" />
          </Touchable>
        ))}
      </Row>
      <FieldError centred error={fieldState.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: 6 },
});
