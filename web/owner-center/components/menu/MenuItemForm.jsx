import { menuItemSchema, photoKeysField } from '@hanip/rules';
import { Switch } from '@mantine/core';
import { mdiCurrencyKrw, mdiSilverwareForkKnife } from '@mdi/js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { formatNumber } from '../../../shared/config/format';
import { useSaveMenuItem } from '../../api/menu';
import { useIsUploading } from '../../api/photos';
import PhotosField from '../forms/PhotosField';

const schema = menuItemSchema.extend({ photoKeys: photoKeysField(1) });

function valuesOf(item) {
  if (!item) return { name: '', priceKrw: '', hasAlcohol: false, photoKeys: [] };
  const photoKeys = item.photoKey ? [item.photoKey] : [];
  const { name, hasAlcohol } = item;
  return { name, priceKrw: formatNumber(item.priceKrw), hasAlcohol, photoKeys };
}

function toRequest({ photoKeys, ...fields }) {
  return photoKeys ? { ...fields, photoKey: photoKeys[0] ?? null } : fields;
}

// With no item, it adds a new one.
export default function MenuItemForm({ shop, item, onSaved }) {
  const { t } = useTranslation();
  const isUploading = useIsUploading();
  const saveItem = useSaveMenuItem(shop.id, item?.id);
  const form = useWebForm({
    schema,
    defaultValues: valuesOf(item),
    draftKey: `menu/${shop.id}/${item?.id ?? 'new'}`,
    isAdding: !item,
    isEditing: Boolean(item),
    send: (values) => saveItem.send(toRequest(values)),
    onSent: onSaved,
  });
  const { field: photos } = useController({ control: form.methods.control, name: 'photoKeys' });

  return (
    <Form form={form} submitLabel={t('common.save')} isWaiting={isUploading}>
      <Field
        name="name"
        label={t('menu.name')}
        icon={mdiSilverwareForkKnife}
        autoComplete="off"
        data-autofocus
      />
      <Field
        name="priceKrw"
        label={t('menu.price')}
        icon={mdiCurrencyKrw}
        inputMode="numeric"
        autoComplete="off"
      />
      <Field
        as={SwitchInput}
        name="hasAlcohol"
        label={t('menu.hasAlcohol')}
        description={t('menu.alcoholHint')}
      />
      <PhotosField label={t('menu.photo')} max={1} keys={photos.value} onChange={photos.onChange} />
    </Form>
  );
}

function SwitchInput({ value, onChange, label, description, error, ref }) {
  return (
    <Switch
      ref={ref}
      size="md"
      checked={value}
      label={label}
      description={description}
      error={error && <span role="alert">{error}</span>}
      onChange={onChange}
    />
  );
}
