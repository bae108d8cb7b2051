import { MAX_DISTANCE_METRES } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useErrorMessage from '../../hooks/useErrorMessage';
import Button from '../Button';
import DisplayText from '../DisplayText';
import Halo from '../Halo';
import ScrollingBody from '../layout/ScrollingBody';
import useIsShortScreen from '../layout/useIsShortScreen';
import LinkButton from '../LinkButton';
import Text from '../Text';
import { colors, radii } from '../themes';
import { PROBLEMS } from './problems';

// Says what stopped the visit and what to do next. `remedies` has a handler for each remedy.
export default function ProblemPanel({ problem, remedies, onShowReward, onOpenShop, children }) {
  const { t } = useTranslation();
  const messageFor = useErrorMessage();
  const isShortScreen = useIsShortScreen();
  const { kind, shopName, openVisitId, error } = problem;
  const { icon, remedy } = PROBLEMS[kind];

  const title = t(`verify.problems.${kind}.title`);
  const advice = t(`verify.problems.${kind}.advice`, {
    shop: shopName ?? t('verify.unnamedShop'),
    metres: MAX_DISTANCE_METRES,
    cause: error && messageFor(error),
  });
  useAnnouncement(title);

  return (
    <View style={styles.panel}>
      <ScrollingBody style={styles.content}>
        {!isShortScreen && <Halo icon={icon} style={styles.halo} />}
        <View style={styles.words}>
          <DisplayText role="heading" centred size="small">
            {title}
          </DisplayText>
          <Text centred color="quiet">
            {advice}
          </Text>
          {children}
        </View>
        {openVisitId && (
          <Button
            icon="gift-outline"
            title={t('reward.show')}
            onPress={() => onShowReward(openVisitId)}
          />
        )}
        {remedy && (
          <Button
            title={t(`verify.remedies.${remedy}`)}
            look={openVisitId ? 'secondary' : 'primary'}
            onPress={remedies[remedy]}
          />
        )}
        {shopName && onOpenShop && <LinkButton title={t('verify.openShop')} onPress={onOpenShop} />}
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
