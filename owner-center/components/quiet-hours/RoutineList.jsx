import { Paper } from '@mantine/core';
import { mdiCalendarClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSaveSlots } from '../../api/schedule';
import Columns from '../Columns';
import EmptyState from '../EmptyState';
import MenuNeeded from '../menu/MenuNeeded';
import { showErrorToast } from '../Toast';
import RoutineCard from './RoutineCard';
import { slotsWithout, toRoutines } from './routines';

export default function RoutineList({ shop, slots, onEdit }) {
  const { t } = useTranslation();
  // One for all the cards: a second removal, sent before the first is done, would undo it.
  const saveSlots = useSaveSlots(shop.id);

  if (shop.menu.length === 0) return <MenuNeeded shop={shop} />;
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
      {toRoutines(slots).map((routine) => (
        <RoutineCard
          key={routine.id}
          routine={routine}
          menu={shop.menu}
          isRemoving={saveSlots.isPending}
          onEdit={() => onEdit(routine)}
          onRemove={() =>
            saveSlots.mutate(slotsWithout(routine, slots), { onError: showErrorToast })
          }
        />
      ))}
    </Columns>
  );
}
