import classes from './Columns.module.css';

// One column of cards on a phone, and two on a desktop.
export default function Columns({ children }) {
  return <div className={classes.columns}>{children}</div>;
}
