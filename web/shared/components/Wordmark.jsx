import { Group } from '@mantine/core';
import { mdiMapMarkerStar } from '@mdi/js';
import Icon from './Icon';

export default function Wordmark({ size, colour = 'ink', withPin = false }) {
  return (
    <Group gap={0} wrap="nowrap" flex="none" ff="heading" fw={600} fz={size} lh={1.1} c={colour}>
      {withPin && <Icon path={mdiMapMarkerStar} size="0.9em" />}
      hanip
    </Group>
  );
}
