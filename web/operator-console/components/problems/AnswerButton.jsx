import { MAX_PROBLEM_LENGTH, problemAnswerSchema } from '@hanip/rules';
import { Button, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import Dialog from '../../../shared/components/modals/Dialog';
import { useAnswerProblem } from '../../api/problems';
import Quote from '../lists/Quote';

// The dialog outlasts the button, so that it can say when a colleague has answered first.
export default function AnswerButton({ problem }) {
  const { t } = useTranslation();
  const [isOpen, { open, close }] = useDisclosure();

  return (
    <>
      {!problem.answer && (
        <Button size="sm" onClick={open}>
          {t('problems.answerButton')}
        </Button>
      )}
      <Dialog opened={isOpen} title={t('problems.answerTitle')} onClose={close}>
        <AnswerForm problem={problem} onSent={close} />
      </Dialog>
    </>
  );
}

function AnswerForm({ problem, onSent }) {
  const { t } = useTranslation();
  const { send } = useAnswerProblem(problem.id);
  const form = useWebForm({
    schema: problemAnswerSchema,
    defaultValues: { answer: '' },
    draftKey: `answer-problem:${problem.id}`,
    send,
    onSent,
  });

  return (
    <Form form={form} submitLabel={t('problems.answerAndClose')}>
      {problem.text && <Quote label={t(`problems.kinds.${problem.kind}`)}>{problem.text}</Quote>}
      <Field
        as={Textarea}
        name="answer"
        label={t('problems.answer')}
        description={t(problem.customer ? 'problems.answerHint' : 'problems.answerUnread')}
        maxCharacters={MAX_PROBLEM_LENGTH}
        rows={5}
        data-autofocus
      />
    </Form>
  );
}
