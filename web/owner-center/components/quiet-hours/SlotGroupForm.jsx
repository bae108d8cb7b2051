import { useTranslation } from 'react-i18next';
import ChipsField from '../../../shared/components/forms/ChipsField';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { useChangeSlots } from '../../api/schedule';
import FreeItemField from '../forms/FreeItemField';
import QuantityField from '../forms/QuantityField';
import offerableItems from '../menu/offerableItems';
import classes from './SlotGroupForm.module.css';
import { slotGroupSchema, slotsWith, slotsWithEdit, WEEKDAYS } from './slotGroups';

const NEW_GROUP = { weekdays: [], start: '15:00', end: '17:00', quantity: null };

function valuesOf({ weekdays, start, end, menuItemId, quantity }) {
  return { weekdays: weekdays.map(String), start, end, menuItemId, quantity: `${quantity ?? ''}` };
}

// With no group, it adds a new one.
export default function SlotGroupForm({ shop, group, onSaved }) {
  const { t } = useTranslation();
  const changeSlots = useChangeSlots(shop.id);
  const items = offerableItems(shop);
  const days = WEEKDAYS.map((day) => ({ value: String(day), label: t(`weekdays.${day}`) }));

  const form = useWebForm({
    schema: slotGroupSchema,
    defaultValues: valuesOf(group ?? { ...NEW_GROUP, menuItemId: items[0].id }),
    draftKey: `quietHours/${shop.id}/${group?.id ?? 'new'}`,
    send: (edited) =>
      changeSlots.send((slots) =>
        group ? slotsWithEdit(group, edited, slots) : slotsWith(edited, slots),
      ),
    onSent: onSaved,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <ChipsField
        name="weekdays"
        label={t('quietHours.days')}
        options={days}
        className={classes.days}
      />
      <div className={classes.times}>
        <Field name="start" type="time" label={t('quietHours.start')} />
        <Field name="end" type="time" label={t('quietHours.end')} />
      </div>
      <FreeItemField menu={items} />
      <QuantityField />
    </Form>
  );
}
