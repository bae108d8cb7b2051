import useDoubleTapLock from '../hooks/useDoubleTapLock';
import Button from './Button';

// The button for a step that can't be undone, and so mustn't be taken by a stray second tap.
export default function IrreversibleButton(props) {
  const isLocked = useDoubleTapLock();
  return <Button locked={isLocked} {...props} />;
}
