import { useTranslation } from 'react-i18next';
import ErrorText from './ErrorText';

// The error's message is the key of the rule it broke; `limits` are that rule's numbers.
export default function FieldError({ error, limits, ...props }) {
  const { t } = useTranslation();
  if (!error) return null;

  const message = t([`fieldErrors.${error.message}`, 'fieldErrors.invalid'], limits);
  return <ErrorText message={message} {...props} />;
}
