import { Button } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import Icon from './Icon';

export default function AddButton(props) {
  return <Button size="sm" leftSection={<Icon path={mdiPlus} size={20} />} {...props} />;
}
