import { useTranslation } from 'react-i18next';
import Chips from '../../../shared/components/Chips';
import classes from './lists.module.css';

// Draws a useFilter(). Each value's label is the text <labelsKey>.<value>.
export default function FilterChips({ filter: { values, value, onChange }, labelsKey }) {
  const { t } = useTranslation();
  const options = values.map((option) => ({ value: option, label: t(`${labelsKey}.${option}`) }));

  return (
    <Chips
      role="radiogroup"
      aria-label={t('lists.show')}
      className={classes.filter}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
