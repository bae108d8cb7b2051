import { Box, Button, Group, Text } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FoldedText from '../../../shared/components/FoldedText';
import IconButton from '../../../shared/components/IconButton';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import colours from '../../../shared/components/themes/colours';
import { useStore } from '../../../shared/config/store';
import { useDeleteReply } from '../../api/reviews';
import { isSuspended } from '../shop/CannotOfferNotice';
import ReplyForm, { replyDraftKey } from './ReplyForm';

export default function Reply({ shop, review, onType }) {
  const { t } = useTranslation();
  const hasDraft = useStore((state) => replyDraftKey(review) in state.drafts);
  const [isWriting, setIsWriting] = useState(false);
  const deleteReply = useDeleteReply(shop.id, review.id);
  const toggle = useRef(null);

  function close() {
    setIsWriting(false);
    toggle.current?.focus();
  }

  async function confirmDeletion() {
    const isConfirmed = await askToConfirm({
      title: t('reviews.deleteReplyTitle'),
      message: t('reviews.deleteReplyWarning'),
      action: t('reviews.deleteReply'),
    });
    if (isConfirmed) deleteReply.sendOrToast();
  }

  function toggleLabel() {
    if (isWriting) return t('common.close');
    if (hasDraft) return t('reviews.continueReply');
    return t(review.reply ? 'reviews.editReply' : 'reviews.reply');
  }

  const postedReply = review.reply && (
    <Box bg={colours.cream} p="sm" bdrs="sm">
      <Text size="xs" fw={700} c={colours.link}>
        {t('reviews.yourReply')}
      </Text>
      <FoldedText>{review.reply}</FoldedText>
    </Box>
  );
  if (isSuspended(shop)) return postedReply;

  return (
    <>
      {isWriting ? (
        <ReplyForm shop={shop} review={review} onType={onType} onPosted={close} />
      ) : (
        postedReply
      )}
      <Group gap={4} wrap="nowrap">
        <Button
          ref={toggle}
          variant="default"
          size="sm"
          flex={1}
          aria-expanded={isWriting}
          onClick={() => setIsWriting(!isWriting)}
        >
          {toggleLabel()}
        </Button>
        {review.reply && !isWriting && (
          <IconButton
            icon={mdiTrashCanOutline}
            label={t('reviews.deleteReply')}
            loading={deleteReply.isPending}
            onClick={confirmDeletion}
          />
        )}
      </Group>
    </>
  );
}
