import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';

// Gives a function that asks `{ title, message, confirmLabel, destructive }` in the system's alert,
// and resolves with whether the user chose to go ahead.
export default function useConfirm() {
  return useQuestion(useDevice().confirm, false);
}

// Gives a function that offers `{ title, labels }` in the system's action sheet, and resolves with
// the index of the chosen label, or with null.
export function useChoose() {
  return useQuestion(useDevice().choose, null);
}

// A question counts as cancelled while another is open, or a double tap would stack two on iOS.
function useQuestion(ask, cancelledAnswer) {
  const { t } = useTranslation();
  const isAsking = useRef(false);

  return async (question) => {
    if (isAsking.current) return cancelledAnswer;

    isAsking.current = true;
    const answer = await ask({ cancelLabel: t('common.cancel'), ...question });
    isAsking.current = false;
    return answer;
  };
}
