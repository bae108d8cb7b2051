import { useController } from 'react-hook-form';
import { fieldErrorMessage } from '../../config/errorMessages';
import Chips from '../Chips';
import FieldGroup from './FieldGroup';

export default function ChipsField({ name, label, ...chips }) {
  const { field, fieldState } = useController({ name });
  const { value, onChange, ref } = field;
  const fault = fieldState.error?.message;

  return (
    <FieldGroup label={label} error={fault && fieldErrorMessage(fault)}>
      <Chips {...chips} value={value} onChange={onChange} ref={ref} />
    </FieldGroup>
  );
}
