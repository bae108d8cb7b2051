import { useResetOnReconnect } from '@hanip/client';
import { agreementsSchema } from '@hanip/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAgree } from '../api/accounts';
import useConsentNotice from '../components/alerts/useConsentNotice';
import AgreementList, { everyChoice } from '../components/auth/AgreementList';
import WelcomeStep from '../components/auth/WelcomeStep';
import Button from '../components/Button';
import ErrorText from '../components/form/ErrorText';
import Row from '../components/layout/Row';
import LinkButton from '../components/LinkButton';
import useLinks from '../components/useLinks';
import useErrorMessage from '../hooks/useErrorMessage';

export default function AgreementsView({ navigation }) {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const { openDocument } = useLinks();
  const [choices, setChoices] = useState(everyChoice(false));
  const agreeing = useAgree({ onAgreed: useConsentNotice() });
  useResetOnReconnect(agreeing);

  const actions = (
    <>
      {agreeing.error && <ErrorText centred message={messageFor(agreeing.error)} />}
      <Button
        title={t('agreements.agree')}
        disabled={!agreementsSchema.safeParse(choices).success}
        busy={agreeing.isPending}
        onPress={() => agreeing.mutate(choices)}
      />
    </>
  );

  return (
    <WelcomeStep title={t('agreements.title')} lead={t('agreements.lead')} actions={actions}>
      <AgreementList choices={choices} onChange={agreeing.isPending ? () => {} : setChoices} />
      <Row style={styles.links}>
        <LinkButton title={t('agreements.privacy')} onPress={() => openDocument('privacy')} />
        <LinkButton
          title={t('agreements.decline')}
          color="quiet"
          onPress={() => navigation.navigate('Decline')}
        />
      </Row>
    </WelcomeStep>
  );
}

const styles = StyleSheet.create({
  links: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -12,
    paddingHorizontal: 12,
  },
});
