import { useTranslation } from 'react-i18next';
import { useHistory, useVisitSummary } from '../api/visits';
import SavingsCard from '../components/history/SavingsCard';
import VisitCard from '../components/history/VisitCard';
import TabScreen from '../components/layout/TabScreen';
import EmptyState from '../components/states/EmptyState';
import QueryList from '../components/states/QueryList';

export default function HistoryView({ navigation }) {
  const { t } = useTranslation();
  const history = useHistory();
  const summary = useVisitSummary();
  const findShops = { title: t('common.findShops'), onPress: () => navigation.navigate('Map') };

  return (
    <TabScreen title={t('history.title')}>
      <QueryList
        query={history}
        headerQuery={summary}
        header={summary.data?.items > 0 && <SavingsCard summary={summary.data} />}
        empty={
          <EmptyState
            icon="clipboard-list-outline"
            message={t('history.empty')}
            action={findShops}
          />
        }
        renderItem={({ item: visit }) => <VisitCard visit={visit} />}
      />
    </TabScreen>
  );
}
