import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import Text from '../Text';
import MenuCard, { MENU_GAP } from './MenuCard';

// A long menu has a screen of its own, so that the reviews stay within reach.
const SHOWN_ITEMS = 6;

export default function MenuPreview({ shopId, menu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.section}>
      <Text role="heading" bold size="large">
        {t('shop.menu')}
      </Text>
      <View style={styles.grid}>
        {menu.slice(0, SHOWN_ITEMS).map((item) => (
          <MenuCard key={item.id} item={item} />
        ))}
      </View>
      {menu.length > SHOWN_ITEMS && (
        <Button
          look="neutral"
          title={t('shop.wholeMenu', { total: menu.length })}
          onPress={() => navigation.navigate('Menu', { shopId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: MENU_GAP },
});
