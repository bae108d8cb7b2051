import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useSignOut } from '../../api/accounts';
import useDialog from '../modals/useDialog';
import { selectHasDrafts } from '../../redux/slices/drafts.slice';
import ConfirmDialog from '../modals/ConfirmDialog';
import SettingsRow from './SettingsRow';

// It asks first only when there are drafts to lose.
export default function SignOutRow() {
  const { t } = useTranslation();
  const hasDrafts = useSelector(selectHasDrafts);
  const signOut = useSignOut();
  const warning = useDialog();

  return (
    <>
      <SettingsRow
        icon="logout"
        title={t('settings.signOut')}
        onPress={() => (hasDrafts ? warning.open() : signOut.mutate())}
      />
      {warning.isOpen && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutWarning')}
          confirm={{ title: t('settings.signOutAnyway'), onPress: () => signOut.mutate() }}
          onClose={warning.close}
        />
      )}
    </>
  );
}
