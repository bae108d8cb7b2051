import { companySchema, MAX_ADDRESS_LENGTH, MAX_LINK_LENGTH } from '@hanip/rules';
import { Stack, Textarea } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Columns from '../../../shared/components/Columns';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import Section from '../../../shared/components/Section';
import { useEditCompany } from '../../api/company';

// The fingerprints are pasted into one field, so a fault in any of them is that field's.
const formSchema = companySchema.extend({
  androidFingerprints: z
    .string()
    .transform((typed) => typed.split(/[\s,]+/).filter(Boolean))
    .refine(
      (androidFingerprints) => companySchema.safeParse({ androidFingerprints }).success,
      'invalidFingerprint',
    ),
});

function toFormValues(company) {
  const fields = Object.keys(companySchema.shape).map((name) => [name, company[name] ?? '']);
  const androidFingerprints = company.androidFingerprints.join('\n');
  return { ...Object.fromEntries(fields), androidFingerprints };
}

export default function CompanyForm({ company, onSent }) {
  const { t } = useTranslation();
  const form = useWebForm({
    schema: formSchema,
    defaultValues: toFormValues(company),
    draftKey: 'company',
    isEditing: true,
    send: useEditCompany().send,
    onSent,
  });
  const named = (name) => ({ name, label: t(`company.fields.${name}`), autoComplete: 'off' });
  const link = { inputMode: 'url', maxCharacters: MAX_LINK_LENGTH };

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Columns>
        <Section title={t('company.details')}>
          <Stack>
            <Field {...named('name')} />
            <Field {...named('address')} maxCharacters={MAX_ADDRESS_LENGTH} />
            <Field {...named('phone')} inputMode="tel" />
            <Field
              {...named('supportEmail')}
              inputMode="email"
              description={t('company.contact', { email: company.contactEmail })}
            />
            <Field {...named('privacyOfficer')} />
          </Stack>
        </Section>
        <Section title={t('company.apps')}>
          <Stack>
            <Field {...named('appStoreUrl')} {...link} />
            <Field {...named('playStoreUrl')} {...link} />
            <Field {...named('appleTeamId')} description={t('company.appleHint')} />
            <Field {...named('androidPackage')} maxCharacters={MAX_LINK_LENGTH} />
            <Field
              as={Textarea}
              {...named('androidFingerprints')}
              description={t('company.androidHint')}
              rows={3}
              spellCheck={false}
            />
          </Stack>
        </Section>
      </Columns>
    </Form>
  );
}
