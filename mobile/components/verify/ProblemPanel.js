import { useIsOnline } from '@hanip/client';
import { MAX_DISTANCE_METRES } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import DisplayText from '../DisplayText';
import Halo from '../Halo';
import ScrollingBody from '../layout/ScrollingBody';
import Text from '../Text';
import { colors, radii } from '../themes';
import Countdown from './Countdown';
import describeProblem from './problems';

// Says what stopped the visit and what to do next. `remedies` has a handler for each remedy.
export default function ProblemPanel({ problem, shopName, remedies, onShowReward }) {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const isOnline = useIsOnline();
  const { kind, icon, remedy } = describeProblem(problem);
  const { openVisitId, remainingSeconds } = problem.details ?? {};

  const title = t(`verify.problems.${kind}.title`);
  const advice = t(`verify.problems.${kind}.advice`, {
    shop: shopName,
    metres: MAX_DISTANCE_METRES,
    cause: messageFor(problem),
  });
  useAnnouncement(title);

  return (
    <View style={styles.panel}>
      <ScrollingBody style={styles.content}>
        <Halo icon={icon} style={styles.halo} />
        <View style={styles.words}>
          <DisplayText role="heading" centred size="small">
            {title}
          </DisplayText>
          <Text centred color="quiet">
            {advice}
          </Text>
          {kind === 'COOLDOWN' && <Countdown seconds={remainingSeconds} />}
        </View>
        {openVisitId && (
          <Button
            icon="gift-outline"
            title={t('reward.show')}
            onPress={() => onShowReward(openVisitId)}
          />
        )}
        <Button
          title={t(`verify.remedies.${remedy}`)}
          look={openVisitId ? 'secondary' : 'primary'}
          disabled={kind === 'OFFLINE' && !isOnline}
          onPress={remedies[remedy]}
        />
      </ScrollingBody>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '78%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  content: { paddingTop: 24, paddingHorizontal: 24 },
  halo: { alignSelf: 'center' },
  words: { gap: 4, marginBottom: 4 },
});
