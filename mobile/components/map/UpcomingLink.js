import { MAX_UPCOMING_SHOPS } from '@hanip/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpcoming } from '../../api/search';
import useFormat from '../../hooks/useFormat';
import Icon from '../Icon';
import Text from '../Text';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';

export default function UpcomingLink({ centre }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { data: shops } = useUpcoming(centre);
  const first = shops?.[0];

  function title() {
    if (!shops) return t('map.seeUpcoming');
    if (!first) return t('map.seeAllShops');
    if (shops.length === MAX_UPCOMING_SHOPS) return t('map.manyUpcoming', { max: shops.length });
    return t('map.upcoming', { count: shops.length });
  }

  return (
    <Touchable
      onPress={() => navigation.navigate('Search', { upcomingAround: centre })}
      style={styles.link}
    >
      <Icon name="calendar-clock-outline" size={28} color="link" />
      <View style={styles.words}>
        <Text bold size="small">
          {title()}
        </Text>
        {first && (
          <Text size="caption" color="quiet">
            {t('map.firstUpcoming', { time: format.time(first.next.startsAt) })}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 12,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: colors.cream,
  },
  words: { flex: 1 },
});
