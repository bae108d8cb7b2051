import { Button, Group, Text, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import { useActivity } from '../../api/activity';
import classes from '../lists/lists.module.css';
import PagedList from '../lists/PagedList';
import describeEntry from './describeEntry';

// The changes made to one shop, account or other subject, for the foot of its Detail.
export default function SubjectActivity({ subjectId }) {
  const { t } = useTranslation();
  const changes = useActivity({ subjectId, show: 'changes' });
  const empty = (
    <Text size="sm" c="dimmed">
      {t('activity.noChanges')}
    </Text>
  );

  return (
    <section>
      <Group justify="space-between" gap={0}>
        <Title order={3} ff="text" fz="md" fw={700}>
          {t('activity.title')}
        </Title>
        <Button
          component={Link}
          to={`/activity?subjectId=${subjectId}`}
          variant="subtle"
          size="sm"
          px="xs"
        >
          {t('activity.withViews')}
        </Button>
      </Group>
      <PagedList query={changes} empty={empty}>
        {(entry) => (
          <div className={classes.fact}>
            <time dateTime={entry.createdAt}>{formatDateAndTime(entry.createdAt)}</time>
            <div>
              {joinFacts(describeEntry(entry), entry.actorName)}
              {entry.reason && <Text inherit>“{entry.reason}”</Text>}
            </div>
          </div>
        )}
      </PagedList>
    </section>
  );
}
