import { Button, Group, Stack, Text } from '@mantine/core';
import { mdiCalendarRemoveOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../../../shared/components/Icon';
import Dialog from '../../../shared/components/modals/Dialog';
import useEditor from '../../../shared/components/modals/useEditor';
import QueryState from '../../../shared/components/QueryState';
import Section from '../../../shared/components/Section';
import Tag from '../../../shared/components/Tag';
import { formatWeekdayAndDay } from '../../../shared/config/format';
import { useDaysOff } from '../../api/daysOff';
import DaysOffForm from './DaysOffForm';

const SOONEST_SHOWN = 8;
// Seven days, each wide enough for a thumb, take the whole width of the smallest phones.
const DIALOG_MARGIN = 'clamp(0px, 50vw - 160px, 12px)';

export default function DaysOff({ shop }) {
  const { t } = useTranslation();
  const daysOffQuery = useDaysOff(shop.id);
  const editor = useEditor();

  return (
    <Section title={t('daysOff.title')}>
      <QueryState query={daysOffQuery} skeletonHeights={[80]}>
        {(dates) => (
          <Stack gap="sm" align="start">
            <Text size="sm" c="dimmed">
              {t('daysOff.intro')}
            </Text>
            {dates.length > 0 && <SoonestDays dates={dates} />}
            <Button
              variant="default"
              size="sm"
              leftSection={<Icon path={mdiCalendarRemoveOutline} size={20} />}
              onClick={() => editor.edit(dates)}
            >
              {t('daysOff.choose')}
            </Button>
          </Stack>
        )}
      </QueryState>
      <Dialog
        opened={editor.isOpen}
        title={t('daysOff.choose')}
        xOffset={DIALOG_MARGIN}
        onClose={editor.close}
      >
        <DaysOffForm shop={shop} knownDates={editor.subject} onSaved={editor.close} />
      </Dialog>
    </Section>
  );
}

// A bare date is read as midnight in UTC, which is the same day in Seoul.
function SoonestDays({ dates }) {
  const { t } = useTranslation();
  const laterCount = dates.length - SOONEST_SHOWN;

  return (
    <Group gap={6}>
      {dates.slice(0, SOONEST_SHOWN).map((date) => (
        <Tag key={date} tone="note">
          {formatWeekdayAndDay(date)}
        </Tag>
      ))}
      {laterCount > 0 && <Tag tone="quiet">{t('daysOff.more', { number: laterCount })}</Tag>}
    </Group>
  );
}
