import { TextInput } from '@mantine/core';
import { useController } from 'react-hook-form';
import { fieldErrorMessage } from '../../config/errorMessages';
import Icon from '../Icon';

// Any of Mantine's inputs, tied to the surrounding Form.
export default function Field({ as: Input = TextInput, name, icon, maxCharacters, ...props }) {
  const { field, fieldState } = useController({ name });
  const fault = fieldState.error?.message;

  return (
    <Input
      {...field}
      leftSection={icon && <Icon path={icon} size={20} />}
      leftSectionPointerEvents="none"
      error={fault && fieldErrorMessage(fault, { max: maxCharacters })}
      {...props}
    />
  );
}
