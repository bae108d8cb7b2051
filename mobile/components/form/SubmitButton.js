import { useFormState } from 'react-hook-form';
import useErrorMessage from '../../hooks/useErrorMessage';
import IrreversibleButton from '../IrreversibleButton';
import ErrorText from './ErrorText';
import { useSubmit } from './Form';

export default function SubmitButton(props) {
  const submit = useSubmit();
  const messageFor = useErrorMessage();
  const { errors, isSubmitting } = useFormState();
  return (
    <>
      {errors.root && <ErrorText centred message={messageFor(errors.root)} />}
      <IrreversibleButton busy={isSubmitting} onPress={submit} {...props} />
    </>
  );
}
