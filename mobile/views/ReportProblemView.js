import { useServerForm } from '@hanip/client';
import { MAX_PROBLEM_LENGTH, PROBLEM_KINDS, problemFormSchema } from '@hanip/rules';
import { usePreventRemove } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReportProblem } from '../api/help';
import Explanation from '../components/Explanation';
import Form from '../components/form/Form';
import RadioGroup from '../components/form/RadioGroup';
import SubmitButton from '../components/form/SubmitButton';
import TextArea from '../components/form/TextArea';
import ActionBar from '../components/layout/ActionBar';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import useConfirm from '../components/modals/useConfirm';
import EmptyState from '../components/states/EmptyState';
import useAnnouncement from '../hooks/useAnnouncement';

export default function ReportProblemView({ navigation, route }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const {
    mutateAsync: send,
    isPending: isSending,
    isSuccess: isSent,
  } = useReportProblem(route.params);
  const { form, submit } = useServerForm({
    schema: problemFormSchema,
    defaultValues: { kind: null, text: '' },
    send,
  });
  const { field: text, fieldState } = useController({ control: form.control, name: 'text' });
  useAnnouncement(isSent && t('problem.sent'));

  const hasUnsentWords = text.value.trim() !== '' && !isSent;
  usePreventRemove(isSending || hasUnsentWords, async ({ data }) => {
    // Going back would look like calling the report off, when the request has already left.
    if (isSending) return;

    const isConfirmed = await confirm({
      title: t('problem.leaveTitle'),
      message: t('problem.leaveWarning'),
      confirmLabel: t('problem.leave'),
      destructive: true,
    });
    if (isConfirmed && navigation.isFocused()) navigation.dispatch(data.action);
  });

  // Said here, because on a small phone a toast would cover Reward's main button.
  if (isSent) {
    return (
      <Screen>
        <Header title={t('problem.title')} />
        <EmptyState
          icon="check"
          message={t('problem.sentTitle')}
          hint={t('problem.sent')}
          action={{ title: t('problem.done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen hasForm>
      <Header title={t('problem.title')} canLeave={!isSending} />
      <Form form={form} submit={submit} style={styles.form}>
        <ScrollingBody style={styles.body}>
          <Explanation icon="lifebuoy" title={route.params.shopName} detail={t('problem.intro')} />
          <RadioGroup
            name="kind"
            values={PROBLEM_KINDS}
            labelOf={(kind) => t(`problem.kinds.${kind}`)}
            requiredMessage={t('problem.kindRequired')}
          />
          <TextArea
            label={t('problem.text')}
            placeholder={t('problem.text')}
            limits={{ max: MAX_PROBLEM_LENGTH }}
            value={text.value}
            error={fieldState.error}
            isLocked={isSending}
            onChange={text.onChange}
          />
        </ScrollingBody>
        <ActionBar>
          <SubmitButton title={t('problem.send')} />
        </ActionBar>
      </Form>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: 0 },
  body: { gap: 14, paddingHorizontal: 20 },
});
