import { ActionIcon } from '@mantine/core';
import Icon from './Icon';

export default function IconButton({ icon, label, ...props }) {
  return (
    <ActionIcon aria-label={label} {...props}>
      <Icon path={icon} />
    </ActionIcon>
  );
}
