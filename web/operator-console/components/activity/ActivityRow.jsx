import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { createSearchParams } from 'react-router';
import { formatDateAndTime, joinFacts } from '../../../shared/config/format';
import TextLink from '../lists/TextLink';
import classes from './ActivityRow.module.css';
import describeEntry from './describeEntry';

// An entry's subject and its actor each lead to the rest of their activity.
export default function ActivityRow({ entry }) {
  const { t } = useTranslation();
  const { createdAt, isChange, subjectId, subjectName, reason, actorKind, actorName } = entry;

  return (
    <div className={classes.row}>
      <Text component="time" dateTime={createdAt} inherit c="dimmed">
        {formatDateAndTime(createdAt)}
      </Text>
      <div>
        <Text span inherit fw={isChange ? 700 : undefined} mr={6}>
          {describeEntry(entry)}
        </Text>{' '}
        {subjectId && <FilterLink filter={{ subjectId }}>{subjectName ?? subjectId}</FilterLink>}
        {reason && <Text inherit>“{reason}”</Text>}
      </div>
      <div>
        {actorName && <FilterLink filter={{ actorName }}>{actorName}</FilterLink>}
        <Text size="xs" c="dimmed">
          {joinFacts(t(`activity.actors.${actorKind}`), entry.origin)}
        </Text>
      </div>
    </div>
  );
}

function FilterLink({ filter, children }) {
  return (
    <TextLink to={`/activity?${createSearchParams(filter)}`} fw={400} underline="always">
      {children}
    </TextLink>
  );
}
