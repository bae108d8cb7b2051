import { StyleSheet } from 'react-native';
import DisplayText from '../DisplayText';
import Screen from './Screen';
import SettingsButton from './SettingsButton';
import TopBar from './TopBar';

export default function TabScreen({ title, children }) {
  return (
    <Screen fill="ground">
      <TopBar raised>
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
  title: { flex: 1 },
});
