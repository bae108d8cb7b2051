import { Button, CopyButton, Stack, TextInput } from '@mantine/core';
import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../../shared/components/Icon';

// The field is for copying by hand, in a browser that keeps its clipboard from pages.
export default function CopyLink({ link }) {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <TextInput
        readOnly
        value={link}
        aria-label={t('link.label')}
        onFocus={(event) => event.target.select()}
      />
      <CopyButton value={link}>
        {({ copied, copy }) => (
          <Button
            variant="default"
            size="sm"
            leftSection={<Icon path={copied ? mdiCheck : mdiContentCopy} size={18} />}
            onClick={copy}
          >
            {t(copied ? 'link.copied' : 'link.copy')}
          </Button>
        )}
      </CopyButton>
    </Stack>
  );
}
