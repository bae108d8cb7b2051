import { DOUBLE_TAP_MS } from '@hanip/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

// True for a moment whenever the component comes into view, so that its controls can refuse the
// second half of a double tap that was meant for whatever stood there before.
export default function useDoubleTapLock() {
  const [isLocked, setIsLocked] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsLocked(true);
      };
    }, []),
  );

  return isLocked;
}
