import { countCharacters } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import useIsShortScreen from '../layout/useIsShortScreen';
import FieldError from './FieldError';
import Row from '../layout/Row';
import Text from '../Text';
import { colors, radii, textSizes } from '../themes';

// `limits` is { min, max }, in characters.
export default function TextArea({
  label,
  placeholder,
  limits,
  value,
  error,
  note,
  isLocked,
  onChange,
}) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const minHeight = useIsShortScreen() ? 96 : 150;
  const length = countCharacters(value);

  // No maxLength: it counts an emoji twice, and would cut a pasted text short without a word.
  return (
    <View style={styles.field}>
      <TextInput
        multiline
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.quiet}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        readOnly={isLocked}
        style={[styles.input, { minHeight }, isFocused && styles.focused, error && styles.invalid]}
      />
      <Row style={styles.note}>
        <FieldError error={error} limits={limits} style={styles.error} />
        {note && !error && (
          <Text size="caption" color="quiet">
            {note}
          </Text>
        )}
        <Text size="caption" color={length > limits.max ? 'bad' : 'quiet'} style={styles.counter}>
          {t('common.length', { length, max: limits.max })}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    ...textSizes.body,
    maxHeight: 220,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    color: colors.text,
    verticalAlign: 'top',
  },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.bad },
  note: { paddingHorizontal: 4 },
  error: { flex: 1 },
  counter: { marginLeft: 'auto' },
});
