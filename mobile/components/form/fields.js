import {
  CODE_DIGITS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../IconButton';
import TextField from './TextField';

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

export function NameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="displayName"
      label={t('fields.displayName')}
      hint={t('fields.nameHint')}
      icon="account-outline"
      limits={{ max: MAX_NAME_LENGTH }}
      autoCapitalize="words"
      textContentType="nickname"
      {...props}
    />
  );
}

export function EmailField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

export function PhoneField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="phone"
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      icon="cellphone"
      inputMode="tel"
      autoComplete="tel"
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation();
  const limits = { digits: CODE_DIGITS };
  return (
    <TextField
      name="code"
      label={t('fields.code', limits)}
      icon="message-processing-outline"
      limits={limits}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      {...props}
    />
  );
}

export function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      name="password"
      label={t('fields.password')}
      hint={isNew && t('fields.passwordHint', PASSWORD_LIMITS)}
      icon="lock-outline"
      limits={PASSWORD_LIMITS}
      secureTextEntry={!isShown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={isShown ? t('fields.hidePassword') : t('fields.showPassword')}
          color="quiet"
          fill="clearWhite"
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
