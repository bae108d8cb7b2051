import { StyleSheet, View } from 'react-native';
import Text from '../Text';
import { colors, radii } from '../themes';
import Touchable from '../Touchable';

// `titles` has a title for each method.
export default function MethodTabs({ titles, selected, onSelect }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(titles).map(([method, title]) => {
        const isSelected = method === selected;
        return (
          <Touchable
            key={method}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(method)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text bold={isSelected}>{title}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.chip,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  selected: { backgroundColor: colors.white },
});
