import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Has a screen reader say the message when it appears or changes, unless its screen is covered.
export default function useAnnouncement(message) {
  const navigation = useNavigation();

  useEffect(() => {
    if (message && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
