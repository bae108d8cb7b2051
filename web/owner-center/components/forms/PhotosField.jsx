import { useResetOnReconnect } from '@hanip/client';
import { FileButton, Group, Image, Loader, Text, UnstyledButton } from '@mantine/core';
import { useCallbackRef } from '@mantine/hooks';
import { mdiCameraPlusOutline, mdiCloseCircle } from '@mdi/js';
import { useRef } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FieldGroup from '../../../shared/components/forms/FieldGroup';
import Icon from '../../../shared/components/Icon';
import IconButton from '../../../shared/components/IconButton';
import MoveButtons from '../../../shared/components/MoveButtons';
import { errorMessage, fieldErrorMessage } from '../../../shared/config/errorMessages';
import { thumbUrl, useUploadPhotos } from '../../api/photos';
import classes from './PhotosField.module.css';

// A photo is uploaded as soon as it is chosen. The field shows the form's `photoKeys` error.
export default function PhotosField({ label, description, max, keys, onChange }) {
  const { t } = useTranslation();
  const { setError, clearErrors } = useFormContext();
  const { errors } = useFormState({ name: 'photoKeys' });
  // An upload takes a while, so its photo is added to the keys of the latest render.
  const addKey = useCallbackRef((key) => onChange([...keys, key]));
  const upload = useUploadPhotos(addKey);
  const failures = upload.data ?? [];
  const resetPicker = useRef(null);
  useResetOnReconnect({ error: failures.at(-1)?.error, reset: upload.reset });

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
    if (errors.photoKeys) return fieldErrorMessage(errors.photoKeys.message, { max });
    if (failures.length === 0) return null;
    return failures.map(({ name, error }, index) => (
      <Text key={index} span inherit display="block">
        {name}: {errorMessage(error)}
      </Text>
    ));
  }

  return (
    <FieldGroup label={label} description={description} error={problem()}>
      <Group gap={8} align="start">
        {keys.map((key, index) => (
          <div key={key}>
            <div className={classes.tile}>
              <Image src={thumbUrl(key)} alt={t('photos.photo', { number: index + 1 })} h="100%" />
              <IconButton
                icon={mdiCloseCircle}
                label={t('photos.remove', { number: index + 1 })}
                className={classes.remove}
                onClick={() => onChange(keys.filter((other) => other !== key))}
              />
            </div>
            {keys.length > 1 && (
              <MoveButtons
                list={keys}
                index={index}
                name={t('photos.photo', { number: index + 1 })}
                isHorizontal
                onChange={onChange}
              />
            )}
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
