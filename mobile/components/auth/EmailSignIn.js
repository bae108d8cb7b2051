import { useClearRefusalOnEdit, useServerForm } from '@hanip/client';
import { loginSchema } from '@hanip/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLogin } from '../../api/accounts';
import { EmailField, PasswordField } from '../form/fields';
import Form from '../form/Form';
import SubmitButton from '../form/SubmitButton';
import Row from '../layout/Row';
import LinkButton from '../LinkButton';
import Text from '../Text';

export default function EmailSignIn() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const login = useLogin();
  const { form, submit } = useServerForm({
    schema: loginSchema,
    defaultValues: { email: '', password: '' },
    send: login.mutateAsync,
    faultsByCode: { UNAUTHORIZED: { password: 'wrongPassword' } },
  });
  useClearRefusalOnEdit(form, 'email');

  const openWithEmail = (screen) => navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <Form form={form} submit={submit}>
      <EmailField next="password" />
      <PasswordField />
      <LinkButton
        title={t('auth.forgotPassword')}
        onPress={() => openWithEmail('ResetPassword')}
        style={styles.forgot}
      />
      <SubmitButton title={t('auth.signIn')} />
      <Row gap={5} style={styles.newHere}>
        <Text color="quiet">{t('auth.newHere')}</Text>
        <LinkButton
          size="body"
          title={t('auth.createAnAccount')}
          onPress={() => openWithEmail('CreateAccount')}
        />
      </Row>
    </Form>
  );
}

const styles = StyleSheet.create({
  forgot: { alignSelf: 'flex-end', marginVertical: -8 },
  newHere: { flexWrap: 'wrap', justifyContent: 'center' },
});
