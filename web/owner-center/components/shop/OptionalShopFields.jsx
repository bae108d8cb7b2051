import { MAX_SHOP_NOTE_LENGTH } from '@hanip/rules';
import { mdiCardAccountDetailsOutline, mdiClockOutline, mdiDoor, mdiPhoneOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';

export default function OptionalShopFields() {
  const { t } = useTranslation();

  return (
    <>
      <Field
        name="entranceNote"
        label={t('shop.entrance')}
        placeholder={t('shop.entranceExample')}
        icon={mdiDoor}
        maxCharacters={MAX_SHOP_NOTE_LENGTH}
      />
      <Field
        name="hoursText"
        label={t('shop.hours')}
        placeholder={t('shop.hoursExample')}
        icon={mdiClockOutline}
        maxCharacters={MAX_SHOP_NOTE_LENGTH}
      />
      <Field
        name="phone"
        type="tel"
        label={t('shop.phone')}
        description={t('shop.phoneHint')}
        icon={mdiPhoneOutline}
        autoComplete="work tel"
      />
      <Field
        name="businessNumber"
        inputMode="numeric"
        label={t('shop.businessNumber')}
        description={t('shop.businessNumberHint')}
        icon={mdiCardAccountDetailsOutline}
        autoComplete="off"
      />
    </>
  );
}
