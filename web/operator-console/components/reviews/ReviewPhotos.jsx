import { Group, Image, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import Dialog from '../../../shared/components/modals/Dialog';
import useEditor from '../../../shared/components/modals/useEditor';
import QueryState from '../../../shared/components/QueryState';
import { useReviewPhotos } from '../../api/reviews';

const TILE = { w: 150, h: 110 };

export default function ReviewPhotos({ review }) {
  const { t } = useTranslation();
  const viewer = useEditor();
  const nameOf = (index) => t('reviews.photo', { number: index + 1 });

  return (
    <QueryState query={useReviewPhotos(review)} skeletonHeights={[TILE.h]}>
      {(urls) => (
        <Group gap="xs">
          {urls.map((url, index) => (
            <UnstyledButton key={index} onClick={() => viewer.edit(index)}>
              <Image src={url} alt={nameOf(index)} radius="sm" {...TILE} />
            </UnstyledButton>
          ))}
          <Dialog opened={viewer.isOpen} title={nameOf(viewer.subject)} onClose={viewer.close}>
            <Image src={urls[viewer.subject]} alt="" radius="sm" />
          </Dialog>
        </Group>
      )}
    </QueryState>
  );
}
