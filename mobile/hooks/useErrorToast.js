import { showToast } from '../components/Toasts';
import useErrorMessage from './useErrorMessage';

// For failures that have no place of their own on the screen.
export default function useErrorToast() {
  const messageFor = useErrorMessage();
  return (error) => showToast(messageFor(error), null, error);
}
