import { countCharacters, MAX_REVIEW_LENGTH, replySchema } from '@hanip/rules';
import { Textarea } from '@mantine/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { useReply } from '../../api/reviews';

export function replyDraftKey(review) {
  return `reply/${review.id}`;
}

export default function ReplyForm({ shop, review, onType, onPosted }) {
  const { t } = useTranslation();
  const form = useWebForm({
    schema: replySchema,
    defaultValues: { text: review.reply ?? '' },
    draftKey: replyDraftKey(review),
    send: useReply(shop.id, review.id).send,
    onSent: onPosted,
  });
  const typed = countCharacters(useWatch({ control: form.methods.control, name: 'text' }));

  return (
    <Form form={form} submitLabel={t('reviews.post')}>
      <Field
        as={Textarea}
        name="text"
        label={t('reviews.yourReply')}
        description={t('reviews.replyHint', { typed, max: MAX_REVIEW_LENGTH })}
        maxCharacters={MAX_REVIEW_LENGTH}
        autosize
        minRows={3}
        maxRows={10}
        autoFocus
        onInput={onType}
      />
    </Form>
  );
}
