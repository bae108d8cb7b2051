import '@mantine/dates/styles.layer.css';
import 'dayjs/locale/ko';
import { serverNow } from '@hanip/client';
import { dateInSeoul, daysOffSchema } from '@hanip/rules';
import { Input } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { formatWeekdayAndDay } from '../../../shared/config/format';
import { useSaveDaysOff } from '../../api/daysOff';
import classes from './DaysOffForm.module.css';

// The field holds only the owner's picks, so that their draft undoes nothing that is saved later.
function applyPicks(knownDates, { added, removed }) {
  return [...new Set([...knownDates, ...added])].filter((date) => !removed.includes(date));
}

export default function DaysOffForm({ shop, knownDates, onSaved }) {
  const { t } = useTranslation();
  const saveDaysOff = useSaveDaysOff(shop.id);
  const form = useWebForm({
    schema: z.object({
      dates: z.preprocess((picks) => applyPicks(knownDates, picks), daysOffSchema.shape.dates),
    }),
    defaultValues: { dates: { added: [], removed: [] } },
    draftKey: `daysOff/${shop.id}`,
    send: ({ dates }) => saveDaysOff.send({ dates, knownDates }),
    onSent: onSaved,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Field as={Calendar} name="dates" knownDates={knownDates} />
    </Form>
  );
}

function Calendar({ knownDates, value: picks, error, onChange }) {
  const { t, i18n } = useTranslation();
  const today = dateInSeoul(serverNow());
  const dates = applyPicks(knownDates, picks);

  function pick(chosen) {
    onChange({
      added: chosen.filter((date) => !knownDates.includes(date)),
      removed: knownDates.filter((date) => !chosen.includes(date)),
    });
  }

  return (
    <Input.Wrapper description={t('daysOff.hint')} error={error}>
      <DatePicker
        type="multiple"
        value={dates}
        defaultDate={today}
        minDate={today}
        maxLevel="month"
        locale={i18n.language}
        monthLabelFormat={t('daysOff.monthFormat')}
        firstDayOfWeek={0}
        weekendDays={[]}
        hideOutsideDates
        withCellSpacing={false}
        fullWidth
        size="md"
        classNames={{
          levelsGroup: classes.calendar,
          day: classes.day,
          calendarHeaderControl: classes.arrow,
        }}
        ariaLabels={{
          previousMonth: t('daysOff.previousMonth'),
          nextMonth: t('daysOff.nextMonth'),
        }}
        getDayAriaLabel={formatWeekdayAndDay}
        getDayProps={(date) => ({
          'aria-pressed': dates.includes(date),
          'aria-current': date === today && 'date',
        })}
        onChange={pick}
      />
    </Input.Wrapper>
  );
}
