import { useTranslation } from 'react-i18next';
import useFormat from './useFormat';

// Gives a function that words any error for the user.
export default function useErrorMessage() {
  const { t } = useTranslation();
  const format = useFormat();

  return (error) =>
    t([`errors.${error.code}`, 'errors.UNKNOWN'], {
      context: error.details?.reason,
      contactEmail: error.details?.contactEmail,
      wait: format.wait(error.details?.remainingSeconds ?? 0),
      minutes: Math.ceil(error.details?.retryAfterSeconds / 60),
    });
}
