import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContact, useProblems } from '../api/help';
import Card from '../components/Card';
import HelpLinks from '../components/help/HelpLinks';
import ProblemCard from '../components/help/ProblemCard';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import EmptyState from '../components/states/EmptyState';
import QueryList from '../components/states/QueryList';
import Text from '../components/Text';

export default function HelpView() {
  const { t } = useTranslation();
  const contact = useContact();
  const problems = useProblems();

  return (
    <Screen fill="ground">
      <Header title={t('help.title')} />
      <QueryList
        query={problems}
        headerQuery={contact}
        header={
          <View style={styles.header}>
            <HelpLinks contact={contact.data} />
            <Text role="heading" bold size="large" style={styles.heading}>
              {t('help.reports')}
            </Text>
          </View>
        }
        empty={
          <Card>
            <EmptyState compact message={t('help.empty')} hint={t('help.emptyHint')} />
          </Card>
        }
        renderItem={({ item }) => <ProblemCard problem={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  heading: { marginTop: 8, paddingHorizontal: 4 },
});
