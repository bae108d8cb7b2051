import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import useErrorMessage from './useErrorMessage';

// A form that is checked against a schema and then sent. A refusal shows beside the fields it
// names, or else above the button. `unauthorized` says which field a 401 is about, and how.
export default function useServerForm({
  schema,
  defaultValues,
  send,
  unauthorized,
  shownFields = Object.keys(defaultValues),
}) {
  const messageFor = useErrorMessage();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  function showRefusal(error) {
    const faults = error.code === 'UNAUTHORIZED' ? unauthorized : error.details?.fields;
    const names = shownFields.filter((name) => faults?.[name]);
    names.forEach((name) => form.setError(name, { message: faults[name] }));
    if (names.length === 0) form.setError('root', { message: messageFor(error) });
  }

  function submit() {
    // The keyboard's return key still works while the button is busy.
    if (isSubmitting) return;
    form.handleSubmit((values) => send(values).catch(showRefusal))();
  }

  return { form, submit };
}
