import { useFormState } from 'react-hook-form';
import Button from '../Button';
import ErrorText from './ErrorText';
import { useSubmit } from './Form';

export default function SubmitButton(props) {
  const submit = useSubmit();
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && <ErrorText centred message={errors.root.message} />}
      <Button busy={isSubmitting} onPress={submit} {...props} />
    </>
  );
}
