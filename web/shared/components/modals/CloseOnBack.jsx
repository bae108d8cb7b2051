import { useEffect } from 'react';
import { NavigationType, useBlocker } from 'react-router';

// While this is drawn, the back button closes what covers the page instead of leaving the page.
export default function CloseOnBack({ onClose }) {
  const { state } = useBlocker(({ historyAction }) => historyAction === NavigationType.Pop);

  useEffect(() => {
    if (state === 'blocked') onClose();
  }, [state, onClose]);

  return null;
}
