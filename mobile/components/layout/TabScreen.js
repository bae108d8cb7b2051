import { StyleSheet } from 'react-native';
import DisplayText from '../DisplayText';
import { colors, shadows } from '../themes';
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
  bar: { zIndex: 1, backgroundColor: colors.white, boxShadow: shadows.card },
  title: { flex: 1 },
});
