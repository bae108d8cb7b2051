import { Paper } from '@mantine/core';
import { mdiCalendarClockOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Columns from '../../../shared/components/Columns';
import EmptyState from '../../../shared/components/EmptyState';
import MenuNeeded from '../menu/MenuNeeded';
import RoutineCard from './RoutineCard';
import { toRoutines } from './routines';

export default function RoutineList({ shop, slots, onEdit }) {
  const { t } = useTranslation();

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
          shop={shop}
          routine={routine}
          onEdit={() => onEdit(routine)}
        />
      ))}
    </Columns>
  );
}
