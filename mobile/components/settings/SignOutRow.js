import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useServices from '../../hooks/useServices';
import { selectHasDrafts } from '../../redux/slices/drafts.slice';
import useConfirm from '../modals/useConfirm';
import { useErrorToast } from '../Toasts';
import SettingsRow from './SettingsRow';

export default function SignOutRow() {
  const { t } = useTranslation();
  const { account } = useServices();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const hasDrafts = useSelector(selectHasDrafts);

  async function signOut() {
    const warning = {
      title: t('settings.signOutTitle'),
      message: t('settings.signOutWarning'),
      confirmLabel: t('settings.signOutAnyway'),
      destructive: true,
    };
    if (hasDrafts && !(await confirm(warning))) return;
    await account.signOut().catch(showError);
  }

  return <SettingsRow icon="logout" title={t('settings.signOut')} onPress={signOut} />;
}
