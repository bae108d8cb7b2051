import { Modal } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import CloseOnBack from './CloseOnBack';

export default function Dialog({ opened, title, onClose, children, ...props }) {
  const { t } = useTranslation();

  return (
    <Modal
      opened={opened}
      title={title}
      closeButtonProps={{ 'aria-label': t('common.close') }}
      onClose={onClose}
      {...props}
    >
      {opened && <CloseOnBack onClose={onClose} />}
      {children}
    </Modal>
  );
}
