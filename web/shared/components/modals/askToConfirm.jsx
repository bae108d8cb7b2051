import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import i18n from '../../config/i18n';
import colours from '../themes/colours';
import CloseOnBack from './CloseOnBack';

// Resolves with whether the `action` button was pressed.
export default function askToConfirm({ title, message, action }) {
  return new Promise((resolve) => {
    modals.openConfirmModal({
      title,
      children: (
        <>
          <Text mb="lg">{message}</Text>
          <CloseOnBack onClose={modals.closeAll} />
        </>
      ),
      labels: { confirm: action, cancel: i18n.t('common.cancel') },
      closeButtonProps: { 'aria-label': i18n.t('common.close') },
      confirmProps: { fullWidth: true, color: colours.bad },
      cancelProps: { fullWidth: true, 'data-autofocus': true },
      groupProps: { gap: 'xs', wrap: 'wrap-reverse' },
      onConfirm: () => resolve(true),
      onClose: () => resolve(false),
    });
  });
}
