import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useResetOnReconnect } from './connection.js';

// A form that is checked against a schema and then sent. A refusal shows beside the fields that it
// names, or that `faultsByCode` names for it, as in { UNAUTHORIZED: { code: 'wrongCode' } }.
// Any other failure becomes the form's root error, with the AppError's code and details.
export function useServerForm({
  schema,
  defaultValues,
  send,
  faultsByCode = {},
  shownFields = Object.keys(defaultValues),
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;
  useResetOnReconnect({ error: errors.root, reset: () => form.clearErrors('root') });

  function showFailure({ code, details }) {
    const faults = faultsByCode[code] ?? details?.fields ?? {};
    const names = shownFields.filter((name) => faults[name]);
    for (const name of names) form.setError(name, { message: faults[name] }, { shouldFocus: true });
    if (names.length === 0) form.setError('root', { type: 'server', code, details });
  }

  function submit(event) {
    event?.preventDefault?.();
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) form.handleSubmit((values) => send(values).catch(showFailure))();
  }

  return { form, submit };
}
