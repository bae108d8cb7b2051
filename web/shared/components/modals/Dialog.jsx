import { Group, Modal } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import CloseOnBack from './CloseOnBack';

// Built from Modal's parts, because its own header is a second <header> landmark on the page.
export default function Dialog({ opened, title, onClose, children }) {
  const { t } = useTranslation();

  return (
    <Modal.Root
      opened={opened}
      onClose={onClose}
      centered
      radius="lg"
      xOffset={12}
      transitionProps={{ exitDuration: 0 }}
    >
      {opened && <CloseOnBack onClose={onClose} />}
      <Modal.Overlay />
      <Modal.Content>
        <Group justify="space-between" wrap="nowrap" gap="xs" pl="md" pr={6} pt="xs">
          <Modal.Title ff="heading" fz={22} fw={600} lh={1.25}>
            {title}
          </Modal.Title>
          <Modal.CloseButton aria-label={t('common.close')} />
        </Group>
        <Modal.Body pt="xs">{children}</Modal.Body>
      </Modal.Content>
    </Modal.Root>
  );
}
