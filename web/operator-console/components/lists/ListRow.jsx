import { Text } from '@mantine/core';
import { NavLink, useLocation } from 'react-router';
import { joinFacts } from '../../../shared/config/format';
import classes from './lists.module.css';

// A row that opens `to`, such as /regions/<id>, and keeps the list's filters and search.
export default function ListRow({ to, title, facts = [], tag }) {
  const { search } = useLocation();

  return (
    <NavLink to={{ pathname: to, search }} className={classes.row}>
      <div>
        <Text fw={700} lh={1.3} lineClamp={2}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {joinFacts(...facts)}
        </Text>
      </div>
      {tag}
    </NavLink>
  );
}
