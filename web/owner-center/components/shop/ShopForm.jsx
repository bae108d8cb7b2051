import { CATEGORIES, MAX_ADDRESS_LENGTH, newShopSchema, shopChangesSchema } from '@hanip/rules';
import { Paper } from '@mantine/core';
import { mdiSignDirection, mdiStorefrontOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import ChipsField from '../../../shared/components/forms/ChipsField';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import askToConfirm from '../../../shared/components/modals/askToConfirm';
import { useIsUploading } from '../../api/photos';
import OptionalShopFields from './OptionalShopFields';
import { NO_PHOTO_EDIT, wholePhotoEdit } from './photoEdit';
import { formatPosition, needsApprovalAgain, typedPosition } from './position';
import PositionField from './PositionField';
import ShopPhotosField from './ShopPhotosField';

const photoList = shopChangesSchema.shape.photoKeys.nullable();
const schema = newShopSchema
  .omit({ lat: true, lng: true })
  .extend({ position: typedPosition, knownPhotoKeys: photoList, photoKeys: photoList });

const TEXTS = [
  'name',
  'category',
  'addressText',
  'entranceNote',
  'hoursText',
  'phone',
  'businessNumber',
];

function valuesOf(shop) {
  const texts = Object.fromEntries(TEXTS.map((name) => [name, shop?.[name] ?? '']));
  return { ...texts, position: shop ? formatPosition(shop) : '', ...NO_PHOTO_EDIT };
}

// With no shop, it registers a new one.
export default function ShopForm({ shop, submitLabel, send, onSent }) {
  const { t } = useTranslation();
  const isUploading = useIsUploading();
  const savedKeys = shop?.photoKeys ?? [];
  const categories = CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }));

  function confirmMove({ position }) {
    if (!needsApprovalAgain(shop, position)) return true;
    return askToConfirm({
      title: t('shop.moveTitle'),
      message: t('shop.moveWarning'),
      action: t('shop.move'),
    });
  }

  const form = useWebForm({
    schema,
    defaultValues: valuesOf(shop),
    draftKey: `shop/${shop?.id ?? 'new'}`,
    isAdding: !shop,
    isEditing: Boolean(shop),
    faultsByCode: { REGION_CLOSED: { position: 'regionClosed' } },
    confirm: confirmMove,
    send: ({ position, ...fields }) =>
      send({ ...fields, ...position, ...wholePhotoEdit(fields, savedKeys) }),
    onSent,
  });

  return (
    <Paper p="md" maw={640}>
      <Form form={form} submitLabel={submitLabel} isWaiting={isUploading}>
        <Field
          name="name"
          label={t('shop.name')}
          icon={mdiStorefrontOutline}
          autoComplete="organization"
        />
        <ChipsField name="category" label={t('shop.category')} options={categories} />
        <Field
          name="addressText"
          label={t('shop.address')}
          icon={mdiSignDirection}
          maxCharacters={MAX_ADDRESS_LENGTH}
          autoComplete="street-address"
        />
        <PositionField shop={shop} />
        <OptionalShopFields />
        <ShopPhotosField savedKeys={savedKeys} />
      </Form>
    </Paper>
  );
}
