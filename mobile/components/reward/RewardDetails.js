import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFormat from '../../hooks/useFormat';
import useIsShortScreen from '../layout/useIsShortScreen';
import useVisitStatus from './useVisitStatus';
import DisplayText from '../DisplayText';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import { colors, radii } from '../themes';
import LiveClock from './LiveClock';
import StaffCode from './StaffCode';

const LONG_NAME_LENGTH = 14;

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
      <View style={[styles.well, styles.open]}>
        <Text centred size="small" color="quiet">
          {t('reward.showCode')}
        </Text>
        <StaffCode code={query.data.code} />
        <LiveClock query={query} />
      </View>
      <Row gap={4} style={styles.validity}>
        <Icon name="clock-outline" size={16} color="quiet" />
        <Text size="small" color="quiet">
          {t('reward.validUntil', { time: format.time(query.data.expiresAt) })}
        </Text>
      </Row>
    </>
  );
}

function ClosedReward({ visit }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={[styles.well, styles.closed]}>
      <Text centred>
        {visit.redeemedAt
          ? t('reward.redeemedNotice', { time: format.time(visit.redeemedAt) })
          : t('reward.expiredNotice', { time: format.time(visit.expiresAt) })}
      </Text>
    </View>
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

  return (
    <>
      <View style={styles.summary}>
        {!isShortScreen && <Icon name={icon} size={54} color={color} />}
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
      {isOpen ? <OpenReward query={query} /> : <ClosedReward visit={visit} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 2 },
  well: { alignItems: 'center', gap: 10, padding: 14, borderRadius: radii.card },
  open: { backgroundColor: colors.cream },
  closed: { backgroundColor: colors.ground },
  validity: { justifyContent: 'center' },
});
