import { Paper, Text } from '@mantine/core';
import { Link } from 'react-router';
import Icon from '../../../shared/components/Icon';
import colours from '../../../shared/components/themes/colours';
import { formatNumber } from '../../../shared/config/format';
import classes from './Figure.module.css';

export default function Figure({ icon, count, label, to, isUrgent = false }) {
  return (
    <Paper component={to ? Link : 'div'} to={to} className={classes.figure}>
      <Text className={classes.count} c={isUrgent ? colours.bad : undefined}>
        {count === undefined ? '–' : formatNumber(count)}
      </Text>
      <Icon path={icon} size={24} colour={colours.quiet} />
      <Text size="sm" c="dimmed" className={classes.label}>
        {label}
      </Text>
    </Paper>
  );
}
