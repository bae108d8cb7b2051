import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../../api/accounts';
import useDialog from '../modals/useDialog';
import ConfirmDialog from '../modals/ConfirmDialog';
import SettingsRow from './SettingsRow';

function DeleteAccountDialog({ onClose }) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();

  return (
    <ConfirmDialog
      title={t('settings.deleteTitle')}
      message={t('settings.deleteWarning')}
      confirm={{
        title: t('common.delete'),
        look: 'danger',
        busy: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      error={deletion.error}
      onClose={onClose}
    />
  );
}

export default function DeleteAccountRow() {
  const { t } = useTranslation();
  const dialog = useDialog();
  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        title={t('settings.deleteAccount')}
        color="bad"
        onPress={dialog.open}
      />
      {dialog.isOpen && <DeleteAccountDialog onClose={dialog.close} />}
    </>
  );
}
