import { PasswordInput } from '@mantine/core';
import { mdiEyeOffOutline, mdiEyeOutline, mdiLockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Field from '../forms/Field';
import Icon from '../Icon';

function RevealIcon({ reveal }) {
  return <Icon path={reveal ? mdiEyeOffOutline : mdiEyeOutline} size={20} />;
}

export default function PasswordField({ label, isNew = false }) {
  const { t } = useTranslation();

  return (
    <Field
      as={PasswordInput}
      name="password"
      label={label}
      description={isNew && t('auth.passwordHint')}
      icon={mdiLockOutline}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      visibilityToggleFocusable
      visibilityToggleIcon={RevealIcon}
      visibilityToggleButtonProps={{ 'aria-label': t('auth.showPassword'), w: 44, h: 44 }}
    />
  );
}
