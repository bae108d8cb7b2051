import { menuOrderSchema } from '@hanip/rules';
import { Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import { mdiArrowCollapseUp } from '@mdi/js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import IconButton from '../../../shared/components/IconButton';
import MoveButtons, { moveInList } from '../../../shared/components/MoveButtons';
import colours from '../../../shared/components/themes/colours';
import { useReorderMenu } from '../../api/menu';

export default function MenuOrderForm({ shop, onSaved }) {
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState('');
  const namesById = new Map(shop.menu.map(({ id, name }) => [id, name]));
  const form = useWebForm({
    schema: menuOrderSchema,
    defaultValues: { itemIds: [...namesById.keys()] },
    draftKey: `menuOrder/${shop.id}`,
    send: useReorderMenu(shop.id).send,
    onSent: onSaved,
  });
  const { field } = useController({ control: form.methods.control, name: 'itemIds' });
  // Another device may have added or removed items since this order was chosen.
  const ids = [...new Set([...field.value, ...namesById.keys()])].filter((id) => namesById.has(id));

  function drawRow(id, index) {
    const name = namesById.get(id);

    function reorder(order) {
      field.onChange(order);
      setAnnouncement(t('menu.moved', { name, number: order.indexOf(id) + 1 }));
    }

    return (
      <Group key={id} component="li" gap={0} justify="end" pl="sm" bg={colours.ground} bdrs="md">
        <Text size="sm" fw={600} flex="1 6rem" py={6}>
          {name}
        </Text>
        <Group gap={0} wrap="nowrap">
          <IconButton
            icon={mdiArrowCollapseUp}
            label={t('menu.moveFirst', { name })}
            onClick={() => reorder(moveInList(ids, index, 0))}
          />
          <MoveButtons list={ids} index={index} name={name} onChange={reorder} />
        </Group>
      </Group>
    );
  }

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Stack component="ol" gap={6} m={0} p={0}>
        {ids.map(drawRow)}
      </Stack>
      <VisuallyHidden role="status">{announcement}</VisuallyHidden>
    </Form>
  );
}
