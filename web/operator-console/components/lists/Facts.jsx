import classes from './lists.module.css';

// Takes [label, value] pairs, and leaves out those with no value.
export default function Facts({ facts }) {
  const known = facts.filter(([, value]) => value || value === 0);

  return (
    <dl className={classes.facts}>
      {known.map(([label, value]) => (
        <div key={label} className={classes.fact}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
