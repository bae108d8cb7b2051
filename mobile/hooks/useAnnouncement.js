import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Has a screen reader say the message when it appears or changes.
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
