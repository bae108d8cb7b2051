import '@mantine/dates/styles.layer.css';
import 'dayjs/locale/ko';
import { serverNow } from '@hanip/client';
import { dateInSeoul, daysOffSchema } from '@hanip/rules';
import { Input } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import { useTranslation } from 'react-i18next';
import Field from '../../../shared/components/forms/Field';
import Form from '../../../shared/components/forms/Form';
import useWebForm from '../../../shared/components/forms/useWebForm';
import { formatWeekdayAndDay } from '../../../shared/config/format';
import { useSaveDaysOff } from '../../api/daysOff';
import classes from './DaysOffForm.module.css';

export default function DaysOffForm({ shop, knownDates, onSaved }) {
  const { t } = useTranslation();
  const saveDaysOff = useSaveDaysOff(shop.id);
  const form = useWebForm({
    schema: daysOffSchema,
    defaultValues: { dates: knownDates },
    send: ({ dates }) => saveDaysOff.send({ dates, knownDates }),
    onSent: onSaved,
  });

  return (
    <Form form={form} submitLabel={t('common.save')}>
      <Field as={Calendar} name="dates" />
    </Form>
  );
}

function Calendar({ value, error, onChange }) {
  const { t, i18n } = useTranslation();
  const today = dateInSeoul(serverNow());

  return (
    <Input.Wrapper description={t('daysOff.hint')} error={error}>
      <DatePicker
        type="multiple"
        value={value}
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
          'aria-pressed': value.includes(date),
          'aria-current': date === today && 'date',
        })}
        onChange={onChange}
      />
    </Input.Wrapper>
  );
}
