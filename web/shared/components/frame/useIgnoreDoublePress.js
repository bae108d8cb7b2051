import { useWindowEvent } from '@mantine/hooks';

function dropRepeatedClick(event) {
  const pressesInARow = event.detail;
  if (pressesInARow < 2) return;
  event.preventDefault();
  event.stopPropagation();
}

// The first press may put another control under the finger, such as "End now" where "Repeat" was.
export default function useIgnoreDoublePress() {
  useWindowEvent('click', dropRepeatedClick, { capture: true });
}
