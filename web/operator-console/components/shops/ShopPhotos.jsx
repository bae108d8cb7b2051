import { mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../shared/components/IconButton';
import useEditor from '../../../shared/components/modals/useEditor';
import { useRemovePhoto } from '../../api/shops';
import ReasonDialog from '../ReasonDialog';
import classes from './ShopPhotos.module.css';

// The shop's own photos, or with `ofMenu` its menu items'.
export default function ShopPhotos({ shop, ofMenu = false }) {
  const { t } = useTranslation();
  const dialog = useEditor();
  const remove = useRemovePhoto(shop.id, dialog.subject?.key);
  const shown = shop.photos.filter(({ itemName }) => Boolean(itemName) === ofMenu);
  const photos = shown.map((photo, index) => ({
    ...photo,
    name: photo.itemName ?? t('shops.photo', { number: index + 1 }),
  }));

  return (
    <>
      <div className={classes.photos}>
        {photos.map((photo) => (
          <figure key={photo.key}>
            <a href={photo.url} target="_blank" rel="noreferrer">
              <img src={photo.thumbUrl} alt={photo.name} loading="lazy" />
            </a>
            {shop.status !== 'closed' && (
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('shops.removePhoto.button', { name: photo.name })}
                className={classes.remove}
                onClick={() => dialog.edit(photo)}
              />
            )}
            {photo.itemName && <figcaption>{photo.itemName}</figcaption>}
          </figure>
        ))}
      </div>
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
