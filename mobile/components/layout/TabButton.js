import { StyleSheet, View } from 'react-native';
import Halo from '../Halo';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export default function TabButton({ icon, title, count = 0, countLabel, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-label={count > 0 ? countLabel : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={icon} size={28} color={isSelected ? 'orange' : 'ink'} />
        {count > 0 && (
          <Halo size={18} fill="bad" style={styles.badge}>
            <Text bold size="caption" color="white" allowFontScaling={false}>
              {count}
            </Text>
          </Halo>
        )}
      </View>
      <Text
        size="caption"
        bold={isSelected}
        color={isSelected ? 'link' : 'ink'}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: -4, right: -10 },
});
