import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
    const faults = details?.fields ?? faultsByCode[code] ?? {};
    const names = shownFields.filter((name) => faults[name]);
    for (const name of names) {
      form.setError(name, { type: 'server', message: faults[name] }, { shouldFocus: true });
    }
    if (names.length === 0) form.setError('root', { type: 'server', code, details });
  }

  function submit(event) {
    event?.preventDefault?.();
    // The keyboard's return key still works while the button is busy.
    if (!isSubmitting) form.handleSubmit((values) => send(values).catch(showFailure))();
  }

  return { form, submit };
}

// A refusal was about the address or code that was sent, so it goes when that field is changed.
export function useClearRefusalOnEdit({ control, getValues, getFieldState, clearErrors }, name) {
  const value = useWatch({ control, name });

  useEffect(() => {
    const isRefused = (field) => getFieldState(field).error?.type === 'server';
    clearErrors(['root', ...Object.keys(getValues()).filter(isRefused)]);
  }, [value, getValues, getFieldState, clearErrors]);
}
