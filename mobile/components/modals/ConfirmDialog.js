import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import ErrorText from '../form/ErrorText';
import Dialog from './Dialog';

// `confirm` holds the props of the button that goes ahead.
export default function ConfirmDialog({ title, message, confirm, error, onClose }) {
  const messageFor = useErrorMessage();
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {error && <ErrorText centred message={messageFor(error)} />}
      <Button {...confirm} />
    </Dialog>
  );
}
