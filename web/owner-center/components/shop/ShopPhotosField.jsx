import { MAX_SHOP_PHOTOS, mergePhotoKeys } from '@hanip/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import PhotosField from '../forms/PhotosField';
import { wholePhotoEdit } from './photoEdit';

// Shows the form's edit applied to the photos that are saved now, as the server will apply it.
export default function ShopPhotosField({ savedKeys }) {
  const { t } = useTranslation();
  const { field: known } = useController({ name: 'knownPhotoKeys' });
  const { field: wanted } = useController({ name: 'photoKeys' });
  const edit = wholePhotoEdit({ knownPhotoKeys: known.value, photoKeys: wanted.value }, savedKeys);

  function change(keys) {
    known.onChange(savedKeys);
    wanted.onChange(keys);
  }

  return (
    <PhotosField
      label={t('shop.photos')}
      description={t('shop.photosHint', { max: MAX_SHOP_PHOTOS })}
      max={MAX_SHOP_PHOTOS}
      keys={mergePhotoKeys({
        known: edit.knownPhotoKeys,
        wanted: edit.photoKeys,
        current: savedKeys,
      })}
      onChange={change}
    />
  );
}
