import { useWindowEvent } from '@mantine/hooks';
import { modals, ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { useEffect } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';

// The first press may put another control under the finger, such as "End now" where "Repeat" was.
function ignoreSecondPress(event) {
  const pressesInARow = event.detail;
  if (pressesInARow < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

export default function RootFrame() {
  const { pathname } = useLocation();

  useWindowEvent('click', ignoreSecondPress, { capture: true });
  // A question closes with the page that asked it, as when the sign-in expires.
  useEffect(() => () => modals.closeAll(), [pathname]);

  return (
    <ModalsProvider>
      <Outlet />
      {/* Screen readers only follow a live region that was there before its message. */}
      <Notifications aria-live="polite" position="bottom-center" className="screen-only" />
      <ScrollRestoration />
    </ModalsProvider>
  );
}
