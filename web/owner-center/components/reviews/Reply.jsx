import { Box, Button, Text } from '@mantine/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import colours from '../../../shared/components/themes/colours';
import { useStore } from '../../../shared/config/store';
import ReplyForm from './ReplyForm';

export default function Reply({ shop, review }) {
  const { t } = useTranslation();
  const draftKey = `reply/${review.id}`;
  const hasDraft = useStore((state) => draftKey in state.drafts);
  const [isWriting, setIsWriting] = useState(false);
  const toggle = useRef(null);

  function finish() {
    setIsWriting(false);
    toggle.current?.focus();
  }

  function toggleLabel() {
    if (isWriting) return t('common.close');
    if (hasDraft) return t('reviews.continueReply');
    return t(review.reply ? 'reviews.editReply' : 'reviews.reply');
  }

  return (
    <>
      {isWriting && <ReplyForm shop={shop} review={review} draftKey={draftKey} onPosted={finish} />}
      {!isWriting && review.reply && (
        <Box bg={colours.cream} p="sm" bdrs="sm">
          <Text size="xs" fw={700} c={colours.link}>
            {t('reviews.yourReply')}
          </Text>
          <Text size="sm" style={{ whiteSpace: 'pre-line' }}>
            {review.reply}
          </Text>
        </Box>
      )}
      <Button
        ref={toggle}
        variant="default"
        size="sm"
        aria-expanded={isWriting}
        onClick={() => setIsWriting(!isWriting)}
      >
        {toggleLabel()}
      </Button>
    </>
  );
}
