import { MAX_SHOP_PHOTOS, mergePhotoKeys } from '@hanip/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PhotosField from '../forms/PhotosField';

export const NO_PHOTO_EDIT = { knownPhotoKeys: [], photoKeys: [] };

// The form holds an edit: the photos that were saved when it was made, and those wanted instead.
// The field shows that edit applied to what is saved now, as the server will apply it.
export default function ShopPhotosField({ savedKeys }) {
  const { t } = useTranslation();
  const { field: known } = useController({ name: 'knownPhotoKeys' });
  const { field: wanted } = useController({ name: 'photoKeys' });

  function change(keys) {
    known.onChange(savedKeys);
    wanted.onChange(keys);
  }

  return (
    <PhotosField
      label={t('shop.photos')}
      description={t('shop.photosHint', { max: MAX_SHOP_PHOTOS })}
      max={MAX_SHOP_PHOTOS}
      keys={mergePhotoKeys({ known: known.value, wanted: wanted.value, current: savedKeys })}
      onChange={change}
    />
  );
}
