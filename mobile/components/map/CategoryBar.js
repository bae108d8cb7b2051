import { CATEGORIES } from '@hanip/rules';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../Chip';
import Frosted from '../layout/Frosted';
import SettingsButton from '../layout/SettingsButton';
import TopBar from '../layout/TopBar';
import Text from '../Text';
import { GUTTER } from '../themes';

// A category of null means all of them.
export default function CategoryBar({ selected, onSelect }) {
  const { t } = useTranslation();
  return (
    <Frosted>
      <TopBar>
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('map.categories')}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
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
        <SettingsButton />
      </TopBar>
    </Frosted>
  );
}

const styles = StyleSheet.create({
  scroller: { marginLeft: -GUTTER },
  chips: { gap: 8, paddingLeft: GUTTER },
});
