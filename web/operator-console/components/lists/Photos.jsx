import { Image, UnstyledButton } from '@mantine/core';
import { mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../shared/components/IconButton';
import Dialog from '../../../shared/components/modals/Dialog';
import useEditor from '../../../shared/components/modals/useEditor';
import classes from './Photos.module.css';

// Tiles that each open their photo. A photo is { url, thumbUrl?, itemName? }.
export default function Photos({ photos, onRemove }) {
  const { t } = useTranslation();
  const viewer = useEditor();
  const named = photos.map((photo, index) => ({
    ...photo,
    name: photo.itemName ?? t('lists.photo', { number: index + 1 }),
  }));

  return (
    <>
      <div className={classes.photos}>
        {named.map((photo, index) => (
          <figure key={index}>
            <UnstyledButton display="block" w="100%" onClick={() => viewer.edit(photo)}>
              <img src={photo.thumbUrl ?? photo.url} alt={photo.name} loading="lazy" />
            </UnstyledButton>
            {onRemove && (
              <IconButton
                icon={mdiTrashCanOutline}
                label={t('shops.removePhoto.button', { name: photo.name })}
                className={classes.remove}
                onClick={() => onRemove(photo)}
              />
            )}
            {photo.itemName && <figcaption>{photo.itemName}</figcaption>}
          </figure>
        ))}
      </div>
      <Dialog opened={viewer.isOpen} title={viewer.subject?.name} size="xl" onClose={viewer.close}>
        <Image src={viewer.subject?.url} alt="" radius="sm" />
      </Dialog>
    </>
  );
}
