import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';
import { GUTTER } from '../themes';
import Touchable from '../Touchable';

export default function SettingsRow({ icon, title, detail, color = 'text', accessory, ...props }) {
  return (
    <Touchable aria-label={title} accessibilityHint={detail} style={styles.row} {...props}>
      <Icon name={icon} color={color} />
      <View style={styles.words}>
        <Text color={color}>{title}</Text>
        {detail && (
          <Text size="caption" color="quiet">
            {detail}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

// A row that opens another screen.
export function ScreenRow({ screen, ...props }) {
  const navigation = useNavigation();

  return (
    <SettingsRow
      accessory={<Icon name="chevron-right" color="quiet" />}
      onPress={() => navigation.navigate(screen)}
      {...props}
    />
  );
}

// A row that leaves the app.
export function LinkRow(props) {
  return <SettingsRow accessory={<Icon name="open-in-new" size={20} color="quiet" />} {...props} />;
}

export function SettingsGroup({ children }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: GUTTER,
  },
  words: { flex: 1, paddingVertical: 8 },
});
