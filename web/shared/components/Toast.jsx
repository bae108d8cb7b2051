import { SECOND_MS } from '@hanip/rules';
import { mdiAlertCircle, mdiCheckCircle } from '@mdi/js';
import { useEffect } from 'react';
import { create } from 'zustand';
import { errorMessage } from '../config/errorMessages';
import Icon from './Icon';
import classes from './Toast.module.css';

const NEWS = { icon: mdiCheckCircle, className: classes.news, lifetime: 4 * SECOND_MS };
const PROBLEM = { icon: mdiAlertCircle, className: classes.problem, lifetime: 8 * SECOND_MS };

// The count makes a repeated message a new element, so that it is announced again.
const useToast = create(() => ({ toast: null, count: 0 }));

export function showToast(message, kind = NEWS) {
  useToast.setState(({ count }) => ({ toast: { ...kind, message }, count: count + 1 }));
}

export function showErrorToast(error) {
  showToast(errorMessage(error), PROBLEM);
}

export default function Toast() {
  const { toast, count } = useToast();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), toast.lifetime);
    return () => clearTimeout(timer);
  }, [toast]);

  // Screen readers only follow a live region that was there before its message.
  return (
    <div role="status" className={`${classes.region} screen-only`}>
      {toast && (
        <div key={count} className={toast.className}>
          <Icon path={toast.icon} />
          {toast.message}
        </div>
      )}
    </div>
  );
}
