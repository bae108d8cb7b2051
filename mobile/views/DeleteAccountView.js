import { useResetOnReconnect } from '@hanip/client';
import { HOUR_MS, VISIT_COOLDOWN_MS } from '@hanip/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '../api/accounts';
import Button from '../components/Button';
import Card from '../components/Card';
import Explanation from '../components/Explanation';
import Choice from '../components/form/Choice';
import ErrorText from '../components/form/ErrorText';
import ActionBar from '../components/layout/ActionBar';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import useErrorMessage from '../hooks/useErrorMessage';

export default function DeleteAccountView() {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const deletion = useDeleteAccount();
  const [isUnderstood, setIsUnderstood] = useState(false);
  useResetOnReconnect(deletion);

  // Going back would look like calling the deletion off, when the request has already left.
  usePreventRemove(deletion.isPending, () => {});

  return (
    <Screen fill="ground">
      <Header title={t('settings.deleteAccount')} canLeave={!deletion.isPending} />
      <ScrollingBody>
        <Card>
          <Explanation
            icon="trash-can-outline"
            title={t('deletion.lossTitle')}
            detail={t('deletion.loss')}
          />
        </Card>
        <Card>
          <Explanation
            icon="clock-outline"
            title={t('deletion.waitTitle')}
            detail={t('deletion.wait', { hours: VISIT_COOLDOWN_MS / HOUR_MS })}
          />
        </Card>
      </ScrollingBody>
      <ActionBar>
        <Choice
          role="checkbox"
          label={t('deletion.understood')}
          checked={isUnderstood}
          onPress={deletion.isPending ? undefined : () => setIsUnderstood(!isUnderstood)}
        />
        {deletion.error && <ErrorText centred message={messageFor(deletion.error)} />}
        <Button
          title={t('common.delete')}
          look="danger"
          disabled={!isUnderstood}
          busy={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
      </ActionBar>
    </Screen>
  );
}
