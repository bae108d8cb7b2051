import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { GUTTER, colors } from '../themes';
import FailedState from './FailedState';

// The foot of a paged list.
export default function NextPage({ query }) {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.link}
        style={styles.spinner}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;
  return <FailedState error={query.error} onRetry={() => query.fetchNextPage()} />;
}

const styles = StyleSheet.create({
  spinner: { padding: GUTTER },
});
