import { MAX_REVIEW_PHOTOS } from '@hanip/rules';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import useDevice from '../../hooks/useDevice';
import useServices from '../../hooks/useServices';
import { useChoose } from '../modals/useConfirm';
import { showToast } from '../Toasts';
import useLinks from '../useLinks';

const mutationKey = ['addPhotos'];

// Adds to `photos` from the gallery or the camera, calling `onChange` as each file is saved.
export default function usePhotoPicker(photos, onChange) {
  const { t } = useTranslation();
  const { storePersistor } = useServices();
  const device = useDevice();
  const choose = useChoose();
  const { openSettings } = useLinks();
  // Adding goes on when the form is closed, and must lock the form that is opened next too.
  const isBusy = useIsMutating({ mutationKey }) > 0;
  const room = MAX_REVIEW_PHOTOS - photos.length;
  const showFailure = () => showToast(t('errors.PHOTO_FAILED'));

  async function takePhoto() {
    const { granted } = await device.camera.requestPermission();
    if (granted) return device.photos.takePhoto();
    showToast(t('writeReview.cameraDenied'), {
      title: t('common.openSettings'),
      onPress: openSettings,
    });
    return [];
  }

  // One at a time, since each is decoded at full size. One that fails does not stop the rest.
  async function keepAll(pickedPhotos) {
    const kept = [];
    for (const picked of pickedPhotos) {
      try {
        kept.push({ name: await device.photos.keep(picked) });
        onChange([...photos, ...kept]);
      } catch {
        showFailure();
      }
    }
  }

  const picking = useMutation({
    mutationKey,
    async mutationFn(pick) {
      // Android may kill the app while the picker is open, so the store is written out first.
      await storePersistor.flush();
      await keepAll(await pick());
    },
    onError: showFailure,
  });

  async function add() {
    const sources = [
      { label: t('writeReview.fromCamera'), pick: takePhoto },
      { label: t('writeReview.fromGallery'), pick: () => device.photos.pickFromGallery(room) },
    ];
    const index = await choose({
      title: t('writeReview.addPhoto'),
      labels: sources.map((source) => source.label),
    });
    if (index !== null) picking.mutate(sources[index].pick);
  }

  return { isBusy, add };
}
