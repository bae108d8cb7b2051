import { Button, Stack, Text } from '@mantine/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'react-router';
import { create } from 'zustand';
import colours from '../themes/colours';
import Dialog from './Dialog';

const useQuestion = create(() => ({ question: null }));

// Resolves with whether the owner pressed the `action` button.
export function askToConfirm({ title, message, action }) {
  return new Promise((resolve) => {
    useQuestion.setState({ question: { title, message, action, resolve } });
  });
}

function answer(isConfirmed) {
  useQuestion.getState().question?.resolve(isConfirmed);
  useQuestion.setState({ question: null });
}

export default function Confirmation() {
  const { t } = useTranslation();
  const { question } = useQuestion();
  const { pathname } = useLocation();

  // A question belongs to the page that asked it.
  useEffect(() => () => answer(false), [pathname]);

  return (
    <Dialog opened={question !== null} title={question?.title} onClose={() => answer(false)}>
      <Text mb="lg">{question?.message}</Text>
      <Stack gap="xs">
        <Button color={colours.bad} onClick={() => answer(true)}>
          {question?.action}
        </Button>
        <Button variant="default" data-autofocus onClick={() => answer(false)}>
          {t('common.cancel')}
        </Button>
      </Stack>
    </Dialog>
  );
}
