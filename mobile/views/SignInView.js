import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import AuthScreen from '../components/auth/AuthScreen';
import EmailSignIn from '../components/auth/EmailSignIn';
import MethodTabs from '../components/auth/MethodTabs';
import PhoneSignIn from '../components/auth/PhoneSignIn';

export default function SignInView() {
  const { t } = useTranslation();
  const [method, setMethod] = useState('email');

  function selectMethod(chosen) {
    Keyboard.dismiss();
    setMethod(chosen);
  }

  // Both forms stay mounted, so that switching loses nothing typed.
  return (
    <AuthScreen title={t('auth.signIn')}>
      <MethodTabs
        titles={{ email: t('auth.byEmail'), phone: t('auth.byPhone') }}
        selected={method}
        onSelect={selectMethod}
      />
      <View style={method !== 'email' && styles.hidden}>
        <EmailSignIn />
      </View>
      <View style={method !== 'phone' && styles.hidden}>
        <PhoneSignIn />
      </View>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
