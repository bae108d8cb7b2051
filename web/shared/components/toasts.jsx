import { useResetOnReconnect } from '@hanip/client';
import { SECOND_MS } from '@hanip/rules';
import { notifications } from '@mantine/notifications';
import { mdiAlertCircle, mdiCheckCircle } from '@mdi/js';
import { errorMessage } from '../config/errorMessages';
import Icon from './Icon';
import colours from './themes/colours';

// A toast replaces the one before it, so that they never pile up over a phone's screen.
export function showToast(message, options) {
  notifications.clean();
  notifications.show({ message, icon: <Icon path={mdiCheckCircle} />, ...options });
}

export function showErrorToast(error) {
  showProblemToast(<ErrorMessage error={error} />);
}

export function showProblemToast(message) {
  showToast(message, {
    icon: <Icon path={mdiAlertCircle} />,
    color: colours.bad,
    autoClose: 8 * SECOND_MS,
  });
}

function ErrorMessage({ error }) {
  useResetOnReconnect({ error, reset: notifications.clean });
  return errorMessage(error);
}
