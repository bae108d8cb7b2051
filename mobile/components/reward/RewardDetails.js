import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFormat from '../../hooks/useFormat';
import useIsShortScreen from '../layout/useIsShortScreen';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { colors, radii } from '../themes';
import LiveClock from './LiveClock';
import Receipt from './Receipt';
import StaffCode from './StaffCode';
import useVisitStatus from './useVisitStatus';

const LONG_NAME_LENGTH = 14;
// Past either of these, the item's and the shop's names could push the code out of view.
const MAX_NAMES_LENGTH_ABOVE_CODE = 50;
const MAX_FONT_SCALE_ABOVE_CODE = 1.2;

const MARKS = {
  verified: { icon: 'check-circle', color: 'good' },
  redeemed: { icon: 'gift-open', color: 'link' },
  expired: { icon: 'clock-alert-outline', color: 'quiet' },
};

function sizeOfName(name, isShortScreen) {
  if (name.length <= LONG_NAME_LENGTH) return isShortScreen ? 'medium' : 'large';
  return isShortScreen ? 'tiny' : 'small';
}

function OpenReward({ query }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <View style={styles.codePanel}>
        <Text centred size="small" color="quiet" maxFontSizeMultiplier={1.3}>
          {t('reward.showCode')}
        </Text>
        <StaffCode code={query.data.code} />
        <LiveClock query={query} />
      </View>
      <Row gap={4} style={styles.validity}>
        <Icon name="clock-outline" size={16} color="quiet" />
        <Text size="small" color="quiet" style={styles.validUntil}>
          {t('reward.validUntil', { time: format.time(query.data.expiresAt) })}
        </Text>
      </Row>
    </>
  );
}

export default function RewardDetails({ query }) {
  const visit = query.data;
  const { t } = useTranslation();
  const format = useFormat();
  const { status, isOpen } = useVisitStatus(visit);
  const { icon, color } = MARKS[status];
  const isShortScreen = useIsShortScreen();
  const heading = t(`reward.headings.${status}`);
  useAnnouncement(heading);

  const { fontScale } = useWindowDimensions();
  const namesLength = visit.serviceItemName.length + visit.shopName.length;
  const isCodeFirst =
    isOpen && (namesLength > MAX_NAMES_LENGTH_ABOVE_CODE || fontScale > MAX_FONT_SCALE_ABOVE_CODE);

  const summary = (
    <View style={styles.summary}>
      {!isShortScreen && !isCodeFirst && <Icon name={icon} size={54} color={color} />}
      <Text bold centred color={color}>
        {heading}
      </Text>
      <DisplayText role="heading" centred size={sizeOfName(visit.serviceItemName, isShortScreen)}>
        {visit.serviceItemName}
      </DisplayText>
      <Text centred size={isShortScreen ? 'small' : 'body'} color="quiet">
        {format.facts(visit.shopName, format.dayAndTime(visit.verifiedAt))}
      </Text>
    </View>
  );

  return (
    <>
      {!isCodeFirst && summary}
      {isOpen ? <OpenReward query={query} /> : <Receipt visit={visit} />}
      {isCodeFirst && summary}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  codePanel: {
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.cream,
  },
  validity: { justifyContent: 'center' },
  validUntil: { flexShrink: 1 },
});
