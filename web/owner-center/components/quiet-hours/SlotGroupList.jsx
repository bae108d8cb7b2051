import { Paper } from '@mantine/core';
import { mdiCalendarClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Columns from '../../../shared/components/Columns';
import EmptyState from '../../../shared/components/EmptyState';
import MenuNeeded from '../menu/MenuNeeded';
import offerableItems from '../menu/offerableItems';
import SlotGroupCard from './SlotGroupCard';
import { toSlotGroups } from './slotGroups';

export default function SlotGroupList({ shop, slots, onEdit }) {
  const { t } = useTranslation();

  if (offerableItems(shop).length === 0) return <MenuNeeded shop={shop} />;
  if (slots.length === 0) {
    return (
      <Paper>
        <EmptyState
          icon={mdiCalendarClockOutline}
          title={t('quietHours.emptyTitle')}
          message={t('quietHours.empty')}
        />
      </Paper>
    );
  }

  return (
    <Columns>
      {toSlotGroups(slots).map((group) => (
        <SlotGroupCard key={group.id} shop={shop} group={group} onEdit={() => onEdit(group)} />
      ))}
    </Columns>
  );
}
