import { ActionSheetIOS, Alert, Platform } from 'react-native';

const MAX_ANDROID_BUTTONS = 3;

// Offers up to three labels in the system's own way. Resolves with the index of the chosen one, or
// with null if the user cancels.
export function choose({ title, labels, cancelLabel }) {
  return new Promise((resolve) => {
    if (Platform.OS === 'ios') {
      const cancelButtonIndex = labels.length;
      ActionSheetIOS.showActionSheetWithOptions(
        { title, options: [...labels, cancelLabel], cancelButtonIndex },
        (index) => resolve(index === cancelButtonIndex ? null : index),
      );
      return;
    }

    const cancel = () => resolve(null);
    const buttons = labels.map((text, index) => ({ text, onPress: () => resolve(index) }));
    // With no room for Cancel, the back button or a tap outside still cancels.
    if (buttons.length < MAX_ANDROID_BUTTONS)
      buttons.unshift({ text: cancelLabel, onPress: cancel });
    Alert.alert(title, undefined, buttons, { cancelable: true, onDismiss: cancel });
  });
}
