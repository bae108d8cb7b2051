import { NativeSelect } from '@mantine/core';
import { mdiChevronDown, mdiGiftOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { formatWon, joinFacts } from '../../config/format';
import Icon from '../Icon';
import Field from './Field';

export default function FreeItemField({ menu }) {
  const { t } = useTranslation();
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
