import { phoneStartSchema, phoneVerifySchema } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { CodeField, PhoneField } from '../form/fields';
import CodeForm from './CodeForm';

export default function PhoneSignIn() {
  const { t } = useTranslation();
  return (
    <CodeForm
      purpose="phone"
      addressName="phone"
      defaultValues={{ phone: '', code: '' }}
      start={{ schema: phoneStartSchema, fields: <PhoneField /> }}
      verify={{ schema: phoneVerifySchema, fields: <CodeField />, title: t('auth.signIn') }}
    />
  );
}
