import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useReward } from '../api/visits';
import Card from '../components/Card';
import Header from '../components/layout/Header';
import Screen from '../components/layout/Screen';
import ScrollingBody from '../components/layout/ScrollingBody';
import RewardActions from '../components/reward/RewardActions';
import RewardDetails from '../components/reward/RewardDetails';
import RewardSkeleton from '../components/reward/RewardSkeleton';
import QueryFallback from '../components/states/QueryFallback';
import { gradients, radii, shadows } from '../components/themes';

export default function RewardView({ route }) {
  const visit = useReward(route.params.visitId);

  return (
    <Screen>
      <LinearGradient colors={gradients.reward} style={styles.glow} />
      <Header closes look="overColour" />
      <ScrollingBody style={styles.body}>
        <Card style={styles.card}>
          {visit.data ? (
            <RewardDetails query={visit} />
          ) : (
            <QueryFallback query={visit} skeleton={<RewardSkeleton />} />
          )}
        </Card>
        {visit.data && <RewardActions visit={visit.data} />}
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: '45%' },
  body: { paddingTop: 4, paddingHorizontal: 20 },
  card: {
    gap: 14,
    marginBottom: 12,
    padding: 20,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
