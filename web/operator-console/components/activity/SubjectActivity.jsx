import { Button, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import { useActivity } from '../../api/activity';
import DetailSection from '../lists/DetailSection';
import classes from '../lists/lists.module.css';
import PagedList from '../lists/PagedList';
import describeEntry from './describeEntry';

// The changes made to one shop, account or other subject, for the foot of its Detail.
export default function SubjectActivity({ subjectId }) {
  const { t } = useTranslation();
  const changes = useActivity({ subjectId, show: 'changes' });
  const withViews = (
    <Button
      component={Link}
      to={`/activity?subjectId=${subjectId}`}
      variant="subtle"
      size="sm"
      px="xs"
    >
      {t('activity.withViews')}
    </Button>
  );

  return (
    <DetailSection title={t('activity.title')} action={withViews}>
      <PagedList query={changes} emptyText={t('activity.noChanges')}>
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
    </DetailSection>
  );
}
