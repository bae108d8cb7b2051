import { useEffect, useRef } from 'react';

// A field or button loses the keyboard's focus when it is locked. This gives it back afterwards,
// unless something else has taken it. Call the returned function just before locking.
export default function useKeptFocus(isLocked) {
  const focused = useRef(null);

  useEffect(() => {
    if (isLocked) return;
    if (document.activeElement === document.body) focused.current?.focus({ preventScroll: true });
  }, [isLocked]);

  return function rememberFocus() {
    focused.current = document.activeElement;
  };
}
