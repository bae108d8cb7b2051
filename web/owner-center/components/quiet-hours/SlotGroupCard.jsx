import { comingRun } from '@hanip/rules';
import { Group, Paper, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import EditAndRemove from '../../../shared/components/EditAndRemove';
import { formatTimeRange, joinFacts } from '../../../shared/config/format';
import { useChangeSlots } from '../../api/schedule';
import classes from './SlotGroupCard.module.css';
import { slotsWithout, toSlots, WEEKDAYS } from './slotGroups';

export default function SlotGroupCard({ shop, group, onEdit }) {
  const { t } = useTranslation();
  const changeSlots = useChangeSlots(shop.id);
  const { weekdays, quantity } = group;

  const item = shop.menu.find(({ id }) => id === group.menuItemId);
  const times = formatTimeRange(comingRun(toSlots(group)[0]));
  const days = WEEKDAYS.filter((day) => weekdays.includes(day)).map((day) => t(`weekdays.${day}`));
  const name = `${days.join(', ')} ${times}`;

  function remove() {
    changeSlots.sendOrToast((slots) => slotsWithout(group, slots));
  }

  return (
    <Paper component="article" aria-label={name} p="md" pb={6}>
      <Title order={2} fz={22} textWrap="balance">
        {times}
      </Title>
      <div className={classes.week} aria-hidden>
        {WEEKDAYS.map((day) => (
          <span key={day} className={weekdays.includes(day) ? classes.chosenDay : classes.day}>
            {t(`weekdays.${day}`)}
          </span>
        ))}
      </div>
      <Group justify="space-between" gap="xs" wrap="nowrap" mr={-10}>
        <Text size="sm">{joinFacts(item?.name, quantity && t('offer.atMost', { quantity }))}</Text>
        <EditAndRemove
          name={name}
          question={{
            title: t('quietHours.removeTitle'),
            message: t('quietHours.removeWarning', { name }),
          }}
          isRemoving={changeSlots.isPending}
          onEdit={onEdit}
          onRemove={remove}
        />
      </Group>
    </Paper>
  );
}
