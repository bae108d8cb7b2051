import { Button, Fieldset, Stack } from '@mantine/core';
import { mdiAlertCircleOutline, mdiHistory } from '@mdi/js';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../config/errorMessages';
import Notice from '../Notice';
import useKeptFocus from './useKeptFocus';

// Draws a form made by useWebForm: its fields, then any refusal, then its button. The fields are
// locked while they are being sent, since a change made then would not be saved.
export default function Form({ form, submitLabel, isWaiting = false, children }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.methods.control });
  const isBusy = isSubmitting || form.isSending;
  const rememberFocus = useKeptFocus(isBusy);

  function submit(event) {
    rememberFocus();
    form.submit(event);
  }

  const discardButton = (
    <Button variant="subtle" size="sm" px="xs" onClick={form.draft.discard}>
      {t('forms.discard')}
    </Button>
  );

  return (
    <FormProvider {...form.methods}>
      <Stack component="form" noValidate onSubmit={submit}>
        <Fieldset variant="unstyled" m={0} miw={0} disabled={form.isSending}>
          <Stack>
            {form.draft.isRestored && (
              <Notice icon={mdiHistory} action={discardButton}>
                {t('forms.restored')}
              </Notice>
            )}
            {children}
          </Stack>
        </Fieldset>
        {errors.root && (
          <Notice tone="problem" icon={mdiAlertCircleOutline}>
            {errorMessage(errors.root)}
          </Notice>
        )}
        <Button type="submit" loading={isBusy} disabled={isWaiting}>
          {submitLabel}
        </Button>
      </Stack>
    </FormProvider>
  );
}
