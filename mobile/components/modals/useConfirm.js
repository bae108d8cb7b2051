import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';

// Gives a function that asks `{ title, message, confirmLabel, destructive }` in the system's alert,
// and resolves with whether the user chose to go ahead.
export default function useConfirm() {
  const { t } = useTranslation();
  const device = useDevice();
  const isAsking = useRef(false);

  return async function confirm(question) {
    // A double tap would otherwise stack two alerts on iOS.
    if (isAsking.current) return false;

    isAsking.current = true;
    const isConfirmed = await device.confirm({ cancelLabel: t('common.cancel'), ...question });
    isAsking.current = false;
    return isConfirmed;
  };
}
