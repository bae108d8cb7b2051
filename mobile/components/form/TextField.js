import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { GUTTER, colors, radii, textSizes } from '../themes';
import FieldError from './FieldError';
import { useSubmit } from './Form';

// The return key moves to the field named by `next`, or else submits the form.
export default function TextField({ name, label, icon, hint, limits, next, accessory, ...input }) {
  const submit = useSubmit();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ name });
  const [isFocused, setIsFocused] = useState(false);

  // While the form is being sent, it must go on showing what was sent. `readOnly` would do that
  // too, but would close the keyboard, and keep a refusal from focusing its field.
  function change(text) {
    if (!isSubmitting) onChange(text);
  }

  return (
    <View style={styles.field}>
      <Row gap={10} style={[styles.pill, isFocused && styles.focused, error && styles.faulty]}>
        <Icon name={icon} size={22} color="quiet" />
        <TextInput
          ref={ref}
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.quiet}
          value={value}
          onChangeText={change}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          enterKeyHint={next ? 'next' : 'done'}
          submitBehavior={next ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={next ? () => setFocus(next) : submit}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
          {...input}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Row>
      <FieldError error={error} limits={limits} style={styles.note} />
      {hint && !error && (
        <Text size="caption" color="quiet" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pill: {
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.ground,
  },
  focused: { borderColor: colors.link, backgroundColor: colors.white },
  faulty: { borderColor: colors.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: textSizes.body.fontSize,
    color: colors.text,
  },
  accessory: { marginRight: -12 },
  note: { paddingHorizontal: GUTTER },
});
