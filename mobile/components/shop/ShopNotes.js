import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Row from '../layout/Row';
import Text from '../Text';
import nextOfferOf from './nextOfferOf';

function Note({ icon, text }) {
  if (!text) return null;
  return (
    <Row gap={8} style={styles.note}>
      <Icon name={icon} size={20} color="quiet" />
      <Text selectable size="small" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

// While an offer is on it has the card, and the next one is only a line here.
export default function ShopNotes({ shop, isOffering }) {
  const { t } = useTranslation();
  const format = useFormat();
  const next = isOffering && nextOfferOf(shop);

  return (
    <>
      <Note
        icon="calendar-clock-outline"
        text={
          next &&
          t('offer.nextLine', { item: next.serviceItemName, start: format.start(next.startsAt) })
        }
      />
      <Note icon="map-marker-outline" text={shop.addressText} />
      <Note icon="door" text={shop.entranceNote} />
      <Note icon="clock-outline" text={shop.hoursText} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
