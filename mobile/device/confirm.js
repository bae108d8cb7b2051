import { DOUBLE_TAP_MS } from '@hanip/rules';
import { Alert } from 'react-native';

// Asks in the system's own alert, and resolves with whether the user chose to go ahead.
export async function confirm(question) {
  const askedAt = performance.now();
  const isConfirmed = await showAlert(question);
  // An answer this quick is the second half of a double tap, so the question is asked again.
  return performance.now() - askedAt < DOUBLE_TAP_MS ? confirm(question) : isConfirmed;
}

function showAlert({ title, message, confirmLabel, cancelLabel, destructive }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: destructive ? 'destructive' : 'default',
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
