import { DOUBLE_TAP_MS } from '@hanip/rules';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import Button from './Button';

// The button for a step that can't be undone. It is locked for a moment whenever it comes into
// view, so it can't take the second half of a double tap that was meant for the screen before.
export default function IrreversibleButton(props) {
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

  return <Button locked={isLocked} {...props} />;
}
