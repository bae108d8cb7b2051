import { useFormState } from 'react-hook-form';
import useDoubleTapLock from '../../hooks/useDoubleTapLock';
import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import ErrorText from './ErrorText';
import { useSubmit } from './Form';

export default function SubmitButton(props) {
  const submit = useSubmit();
  const messageFor = useErrorMessage();
  const { errors, isSubmitting } = useFormState();
  const hasJustAppeared = useDoubleTapLock();
  return (
    <>
      {errors.root && <ErrorText centred message={messageFor(errors.root)} />}
      <Button busy={isSubmitting} locked={hasJustAppeared} onPress={submit} {...props} />
    </>
  );
}
