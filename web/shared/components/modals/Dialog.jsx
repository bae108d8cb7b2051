import { Modal } from '@mantine/core';
import CloseOnBack from './CloseOnBack';

export default function Dialog({ opened, title, onClose, children }) {
  return (
    <Modal opened={opened} title={title} onClose={onClose}>
      {opened && <CloseOnBack onClose={onClose} />}
      {children}
    </Modal>
  );
}
