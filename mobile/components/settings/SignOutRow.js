import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../api/accounts';
import useDialog from '../modals/useDialog';
import useDrafts from '../../hooks/useDrafts';
import ConfirmDialog from '../modals/ConfirmDialog';
import SettingsRow from './SettingsRow';

// It asks first only when there are drafts to lose.
export default function SignOutRow() {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const signOut = useSignOut();
  const warning = useDialog();

  return (
    <>
      <SettingsRow
        icon="logout"
        title={t('settings.signOut')}
        onPress={() => (drafts.hasAny() ? warning.open() : signOut.mutate())}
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
