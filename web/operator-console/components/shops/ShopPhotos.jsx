import { useTranslation } from 'react-i18next';
import useEditor from '../../../shared/components/modals/useEditor';
import { useRemovePhoto } from '../../api/shops';
import Photos from '../lists/Photos';
import ReasonDialog from '../ReasonDialog';

// The shop's own photos, or with `ofMenu` its menu items'.
export default function ShopPhotos({ shop, ofMenu = false }) {
  const { t } = useTranslation();
  const dialog = useEditor();
  const remove = useRemovePhoto(shop.id, dialog.subject?.key);
  const photos = shop.photos.filter(({ itemName }) => Boolean(itemName) === ofMenu);

  return (
    <>
      <Photos photos={photos} onRemove={dialog.edit} />
      <ReasonDialog
        opened={dialog.isOpen}
        title={t('shops.removePhoto.title')}
        message={t('shops.removePhoto.message', { name: dialog.subject?.name })}
        hint={t('shops.reasonHint')}
        action={t('shops.removePhoto.action')}
        draftKey={`remove-photo:${dialog.subject?.key}`}
        send={remove.send}
        onClose={dialog.close}
      />
    </>
  );
}
