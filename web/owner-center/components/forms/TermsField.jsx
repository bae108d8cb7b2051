import { DOCUMENT_PATHS } from '@hanip/rules';
import { Anchor, Checkbox, Group } from '@mantine/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SITE_URL } from '../../../shared/config/site';

function DocumentLink({ name, children }) {
  return (
    <Anchor href={SITE_URL + DOCUMENT_PATHS[name]} target="_blank" size="sm" fw={700} py={12}>
      {children}
    </Anchor>
  );
}

export default function TermsField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'ownerTerms' });
  const { value, ...input } = field;

  return (
    <div>
      <Checkbox
        {...input}
        checked={value}
        size="md"
        radius="xs"
        label={t('auth.agreeToTerms')}
        description={t('auth.termsInBrief')}
        error={fieldState.invalid && t('auth.termsRequired')}
      />
      <Group gap={0} justify="space-between" pl={36}>
        <DocumentLink name="ownerTerms">{t('auth.readTerms')}</DocumentLink>
        <DocumentLink name="privacy">{t('auth.privacyPolicy')}</DocumentLink>
      </Group>
    </div>
  );
}
