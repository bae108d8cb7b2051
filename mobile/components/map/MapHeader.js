import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Frosted from '../layout/Frosted';
import SettingsButton from '../layout/SettingsButton';
import TopBar from '../layout/TopBar';
import SearchPill from '../search/SearchPill';
import Text from '../Text';
import { HEADER_HEIGHT, TOUCH_TARGET } from '../themes';
import Touchable from '../Touchable';
import CategoryBar from './CategoryBar';

export const MAP_HEADER_HEIGHT = HEADER_HEIGHT + TOUCH_TARGET;

export default function MapHeader({ category, onSelectCategory, onSearch }) {
  const { t } = useTranslation();
  return (
    <Frosted>
      <TopBar>
        <Touchable onPress={onSearch} style={styles.wide}>
          <SearchPill>
            <Text color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.5} style={styles.label}>
              {t('search.label')}
            </Text>
          </SearchPill>
        </Touchable>
        <SettingsButton />
      </TopBar>
      <CategoryBar selected={category} onSelect={onSelectCategory} style={styles.categories} />
    </Frosted>
  );
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  label: { flex: 1, marginRight: 12 },
  categories: { top: -4 },
});
