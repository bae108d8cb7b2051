import { useResetOnReconnect } from '@hanip/client';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useSelector } from 'react-redux';
import useErrorMessage from '../hooks/useErrorMessage';
import { selectStage } from '../redux/slices/account.slice';
import useTabBarLayout from './layout/useTabBarLayout';
import LinkButton from './LinkButton';
import Text from './Text';
import { GUTTER, colors, radii, shadows } from './themes';

const READING_MS = 4000;
const ACTING_MS = 8000;
const NO_MOTION = { type: 'timing', duration: 0 };

// An action is { title, onPress }. With `onAnyTap`, a tap on the message takes it too, and a
// `caption` stands above the message. `error` is the failure that the message reports, if any.
export function showToast(message, action, error) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { action, error },
    visibilityTime: action ? ACTING_MS : READING_MS,
  });
}

// For failures that have no place of their own on the screen.
export function useErrorToast() {
  const messageFor = useErrorMessage();
  return (error) => showToast(messageFor(error), null, error);
}

export function hideToast() {
  Toast.hide();
}

function Notice({ isVisible, text1: message, props: { action, error } }) {
  useResetOnReconnect({ error, reset: hideToast });

  // The library only slides a toast away, where a screen reader would still find it.
  if (!isVisible) return null;

  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <View style={styles.words}>
        {action?.caption && (
          <Text size="caption" color="outline" style={styles.caption}>
            {action.caption}
          </Text>
        )}
        <Text
          size="small"
          color="white"
          onPress={action?.onAnyTap ? act : undefined}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <LinkButton title={action.title} color="gold" onPress={act} />}
    </View>
  );
}

// A toast stands above the tabs. While signed out a form is there, so it covers the wordmark.
export default function Toasts() {
  const stage = useSelector(selectStage);
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      type="notice"
      config={{ notice: (toast) => <Notice {...toast} /> }}
      position={stage === 'signedOut' ? 'top' : 'bottom'}
      topOffset={insets.top + 8}
      bottomOffset={clearance}
      animationConfig={isMotionReduced ? NO_MOTION : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: radii.card,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  words: { flex: 1 },
  caption: { marginTop: 12, marginBottom: -12 },
  message: { paddingVertical: 14 },
});
