import { useResetOnReconnect } from '@hanip/client';
import { FileButton, Group, Image, Loader, UnstyledButton } from '@mantine/core';
import { mdiCameraPlusOutline, mdiCloseCircle } from '@mdi/js';
import { useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FieldGroup from '../../../shared/components/forms/FieldGroup';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import { errorMessage, fieldErrorMessage } from '../../../shared/config/errorMessages';
import { thumbUrl, useUploadPhotos } from '../../api/photos';
import classes from './PhotosField.module.css';

// The form's `photoKeys`. A photo is uploaded as soon as it is chosen.
export default function PhotosField({ label, description, max }) {
  const { t } = useTranslation();
  const { getValues, setError, clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: 'photoKeys' });
  const { value: keys, onChange } = field;
  const upload = useUploadPhotos((key) => onChange([...getValues('photoKeys'), key]));
  const resetPicker = useRef(null);
  useResetOnReconnect(upload);

  function add(files) {
    // Otherwise choosing the same file again, after a failure, would do nothing.
    resetPicker.current();
    if (keys.length + files.length > max) {
      setError('photoKeys', { message: 'tooManyPhotos' });
      return;
    }
    clearErrors('photoKeys');
    upload.mutate(files);
  }

  function problem() {
    if (fieldState.error) return fieldErrorMessage(fieldState.error.message, { max });
    return upload.error && errorMessage(upload.error);
  }

  return (
    <FieldGroup label={label} description={description} error={problem()}>
      <Group gap={8}>
        {keys.map((key, index) => (
          <div key={key} className={classes.tile}>
            <Image src={thumbUrl(key)} alt={t('photos.photo', { number: index + 1 })} h="100%" />
            <IconButton
              icon={mdiCloseCircle}
              label={t('photos.remove', { number: index + 1 })}
              className={classes.remove}
              onClick={() => onChange(keys.filter((other) => other !== key))}
            />
          </div>
        ))}
        {keys.length < max && (
          <FileButton
            accept="image/*"
            multiple={max > 1}
            resetRef={resetPicker}
            onChange={(chosen) => chosen && add([chosen].flat())}
          >
            {(picker) => (
              <UnstyledButton {...picker} className={classes.add} disabled={upload.isPending}>
                {upload.isPending ? <Loader size={22} /> : <Icon path={mdiCameraPlusOutline} />}
                <span aria-live="polite">
                  {t(upload.isPending ? 'photos.uploading' : 'photos.add')}
                </span>
              </UnstyledButton>
            )}
          </FileButton>
        )}
      </Group>
    </FieldGroup>
  );
}
