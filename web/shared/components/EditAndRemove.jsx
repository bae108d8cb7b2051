import { Group } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import askToConfirm from './modals/askToConfirm';

export default function EditAndRemove({ name, question, isRemoving, onEdit, onRemove }) {
  const { t } = useTranslation();

  async function confirmRemoval() {
    if (await askToConfirm({ ...question, action: t('common.remove') })) onRemove();
  }

  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={mdiPencilOutline}
        label={t('common.editNamed', { name })}
        onClick={onEdit}
      />
      <IconButton
        icon={mdiTrashCanOutline}
        label={t('common.removeNamed', { name })}
        loading={isRemoving}
        onClick={confirmRemoval}
      />
    </Group>
  );
}
