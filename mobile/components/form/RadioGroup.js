import { useController } from 'react-hook-form';
import { View } from 'react-native';
import Choice from './Choice';
import ErrorText from './ErrorText';

export default function RadioGroup({ name, values, labelOf, requiredMessage }) {
  const { field, fieldState } = useController({ name });
  return (
    <View role="radiogroup">
      {values.map((value) => (
        <Choice
          key={value}
          role="radio"
          label={labelOf(value)}
          checked={field.value === value}
          onPress={() => field.onChange(value)}
        />
      ))}
      {fieldState.error && <ErrorText message={requiredMessage} />}
    </View>
  );
}
