import { Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatRating } from '../../../shared/config/format';
import classes from './Totals.module.css';

export default function Totals({ shop, results }) {
  const { t } = useTranslation();
  const { visits, newCustomers, returningCustomers, newBookmarks } = results;

  const totals = [
    [t('results.visits', { count: visits }), formatNumber(visits)],
    [t('results.newCustomers', { count: newCustomers }), formatNumber(newCustomers)],
    [t('results.rating'), formatRating(shop)],
    [t('results.cameBack'), formatNumber(returningCustomers)],
    [t('results.newBookmarks', { count: newBookmarks }), formatNumber(newBookmarks)],
  ];

  return (
    <dl className={classes.totals}>
      {totals.map(([label, value]) => (
        <Paper key={label} className={classes.total}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </Paper>
      ))}
    </dl>
  );
}
