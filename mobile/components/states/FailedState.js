import { useTranslation } from 'react-i18next';
import useAnnouncement from '../../hooks/useAnnouncement';
import useErrorMessage from '../../hooks/useErrorMessage';
import EmptyState from './EmptyState';

export default function FailedState({ error, onRetry, compact }) {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const message = messageFor(error);
  useAnnouncement(message);

  if (error.code === 'NOT_FOUND') {
    return <EmptyState icon="help-circle-outline" message={message} compact={compact} />;
  }
  return (
    <EmptyState
      icon="cloud-alert-outline"
      message={message}
      compact={compact}
      action={{ title: t('common.retry'), onPress: onRetry }}
    />
  );
}
