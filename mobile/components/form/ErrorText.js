import useAnnouncement from '../../hooks/useAnnouncement';
import Text from '../Text';

export default function ErrorText({ message, ...props }) {
  useAnnouncement(message);
  return (
    <Text role="alert" size="small" color="bad" {...props}>
      {message}
    </Text>
  );
}
