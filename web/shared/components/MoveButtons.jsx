import { Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowLeft, mdiArrowRight, mdiArrowUp } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';

export function moveInList(list, from, to) {
  return list.toSpliced(from, 1).toSpliced(to, 0, list[from]);
}

// Moves one entry of a list by a place. Unlike dragging, buttons serve keys and screen readers too.
export default function MoveButtons({ list, index, name, isHorizontal = false, onChange }) {
  const { t } = useTranslation();

  // At the list's end a button only looks disabled, so that it keeps the keyboard's focus.
  function propsToMoveTo(place) {
    if (place < 0 || place >= list.length) {
      return { 'aria-disabled': true, 'data-disabled': true, bg: 'transparent' };
    }
    return { onClick: () => onChange(moveInList(list, index, place)) };
  }

  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={isHorizontal ? mdiArrowLeft : mdiArrowUp}
        label={t('common.moveEarlier', { name })}
        {...propsToMoveTo(index - 1)}
      />
      <IconButton
        icon={isHorizontal ? mdiArrowRight : mdiArrowDown}
        label={t('common.moveLater', { name })}
        {...propsToMoveTo(index + 1)}
      />
    </Group>
  );
}
