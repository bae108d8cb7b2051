import { CATEGORIES } from '@hanip/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../Chip';
import Text from '../Text';
import { GUTTER, TOUCH_TARGET, gradients } from '../themes';

// A category of null means all of them.
export default function CategoryBar({ selected, onSelect, style }) {
  const { t } = useTranslation();
  return (
    <View style={style}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('map.categories')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[null, ...CATEGORIES].map((category) => {
          const isSelected = category === selected;
          const name = category ?? 'all';
          return (
            <Chip
              key={name}
              role="radio"
              aria-checked={isSelected}
              fill={isSelected ? 'orange' : 'chip'}
              onPress={() => onSelect(category)}
            >
              <Text size="small" color="ink" bold={isSelected} maxFontSizeMultiplier={1.5}>
                {t(`categories.${name}`)}
              </Text>
            </Chip>
          );
        })}
      </ScrollView>
      <LinearGradient
        colors={gradients.fadeOut}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: GUTTER },
  fade: {
    position: 'absolute',
    right: 0,
    width: GUTTER,
    height: TOUCH_TARGET,
    pointerEvents: 'none',
  },
});
