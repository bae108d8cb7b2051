import { StyleSheet } from 'react-native';
import DisplayText from '../DisplayText';
import { colors } from '../themes';
import Screen from './Screen';
import SettingsButton from './SettingsButton';
import TopBar from './TopBar';

export default function TabScreen({ title, children }) {
  return (
    <Screen fill="ground">
      <TopBar style={styles.bar}>
        <DisplayText role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </DisplayText>
        <SettingsButton />
      </TopBar>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white },
  title: { flex: 1 },
});
