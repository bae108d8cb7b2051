import { Button, Stack } from '@mantine/core';
import {
  mdiAlertOutline,
  mdiCrosshairsGps,
  mdiMapMarkerOffOutline,
  mdiMapMarkerOutline,
} from '@mdi/js';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Icon from '../../../shared/components/Icon';
import Notice from '../../../shared/components/Notice';
import { showToast } from '../../../shared/components/toasts';
import { errorMessage } from '../../../shared/config/errorMessages';
import { formatPosition, needsApprovalAgain, typedPosition } from './position';
import useLocate from './useLocate';

export default function PositionField({ shop }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { data: position } = typedPosition.safeParse(useWatch({ name: 'position' }));

  const locate = useLocate((here) => {
    setValue('position', formatPosition(here), { shouldValidate: true });
    showToast(t('toasts.located'));
  });

  const locateButton = (
    <Button
      variant="light"
      size="sm"
      leftSection={<Icon path={mdiCrosshairsGps} size={20} />}
      loading={locate.isPending}
      onClick={() => locate.mutate()}
    >
      {t('shop.locate')}
    </Button>
  );

  return (
    <Stack gap="xs">
      <Field
        name="position"
        label={t('shop.position')}
        description={t('shop.positionHint')}
        icon={mdiMapMarkerOutline}
        autoComplete="off"
        onInput={locate.reset}
        placeholder={t('shop.positionPlaceholder')}
        inputContainer={(input) => (
          <Stack gap={8} mt={6}>
            {locateButton}
            {input}
          </Stack>
        )}
      />
      {locate.isError && (
        <Notice tone="problem" icon={mdiMapMarkerOffOutline}>
          {errorMessage(locate.error)}
        </Notice>
      )}
      {position && needsApprovalAgain(shop, position) && (
        <Notice icon={mdiAlertOutline}>{t('shop.moveWarning')}</Notice>
      )}
    </Stack>
  );
}
