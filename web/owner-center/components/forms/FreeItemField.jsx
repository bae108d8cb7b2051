import { NativeSelect } from '@mantine/core';
import { mdiChevronDown, mdiGiftOutline } from '@mdi/js';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Icon from '../../../shared/components/Icon';
import { formatWon, joinFacts } from '../../../shared/config/format';

export default function FreeItemField({ menu }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const chosenId = useWatch({ name: 'menuItemId' });

  // If the chosen item is removed from the menu, the select shows the first item. Send that one.
  useEffect(() => {
    if (!menu.some(({ id }) => id === chosenId)) setValue('menuItemId', menu[0].id);
  }, [menu, chosenId, setValue]);

  const options = menu.map((item) => ({
    value: item.id,
    label: joinFacts(item.name, formatWon(item.priceKrw)),
  }));

  return (
    <Field
      as={NativeSelect}
      name="menuItemId"
      label={t('offer.item')}
      icon={mdiGiftOutline}
      rightSection={<Icon path={mdiChevronDown} />}
      data={options}
    />
  );
}
