import { useFormState } from 'react-hook-form';
import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import ErrorText from './ErrorText';
import { useSubmit } from './Form';

export default function SubmitButton(props) {
  const submit = useSubmit();
  const messageFor = useErrorMessage();
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && <ErrorText centred message={messageFor(errors.root)} />}
      <Button busy={isSubmitting} onPress={submit} {...props} />
    </>
  );
}
