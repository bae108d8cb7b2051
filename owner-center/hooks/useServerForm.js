import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { dropDraft } from '../config/drafts';
import { errorMessage } from '../config/errorMessages';
import useDraft from './useDraft';

// A form that is checked against a schema and then sent. A refusal shows beside the fields it
// names, or else above the button. `faultsByCode` names the field for a refusal that doesn't.
export default function useServerForm({
  schema,
  defaultValues,
  draftKey,
  isAdding = false,
  faultsByCode = {},
  confirm = () => true,
  send,
  onSent,
}) {
  const methods = useForm({ resolver: zodResolver(schema), defaultValues });
  const draft = useDraft(methods, { key: draftKey, defaultValues });

  function showRefusal(error) {
    const faults = faultsByCode[error.code] ?? error.details?.fields ?? {};
    const names = Object.keys(defaultValues).filter((name) => faults[name]);
    for (const name of names) {
      methods.setError(name, { message: faults[name] }, { shouldFocus: true });
    }
    if (names.length === 0) methods.setError('root', { message: errorMessage(error) });
  }

  async function sendValues(values) {
    if (!(await confirm(values))) return;
    try {
      const reply = await send(isAdding ? { ...values, requestId: draft.requestId } : values);
      dropDraft(draftKey);
      onSent?.(reply, values);
    } catch (error) {
      showRefusal(error);
    }
  }

  return { methods, draft, submit: methods.handleSubmit(sendValues) };
}
