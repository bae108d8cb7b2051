import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReward } from '../api/visits';
import Card from '../components/Card';
import ReportProblemLink from '../components/help/ReportProblemLink';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import useIsShortScreen from '../components/layout/useIsShortScreen';
import RewardActions from '../components/reward/RewardActions';
import RewardDetails from '../components/reward/RewardDetails';
import QueryFallback from '../components/states/QueryFallback';
import Skeleton from '../components/states/Skeleton';
import { gradients, radii, shadows } from '../components/themes';

function RewardSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width={48} height={48} radius={radii.round} />
      <Skeleton width="60%" height={34} />
      <Skeleton width="80%" height={16} />
      <Skeleton height={176} radius={radii.card} />
    </View>
  );
}

// Only the card scrolls, so its buttons stay in view however long the names are.
export default function RewardView({ route }) {
  const visit = useReward(route.params.visitId);
  const isShortScreen = useIsShortScreen();

  return (
    <Screen>
      <LinearGradient colors={gradients.reward} style={styles.glow} />
      <Header closes look="overColour" />
      <ScrollView style={!isShortScreen && styles.hugging}>
        <Card style={[styles.card, isShortScreen && styles.compact]}>
          {visit.data ? (
            <RewardDetails query={visit} />
          ) : (
            <QueryFallback query={visit} skeleton={<RewardSkeleton />} />
          )}
          {visit.data && <ReportProblemLink visit={visit.data} style={styles.report} />}
        </Card>
      </ScrollView>
      {visit.data && <RewardActions visit={visit.data} docked={isShortScreen} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  hugging: { flexGrow: 0 },
  card: {
    gap: 14,
    marginTop: 4,
    marginBottom: 16,
    marginHorizontal: 20,
    padding: 20,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  compact: { gap: 8, marginTop: 0, padding: 12 },
  report: { marginVertical: -10 },
  skeleton: { alignItems: 'center', gap: 16 },
});
