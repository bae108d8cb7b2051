import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Screen from './Screen';

export default function DarkScreen({ children }) {
  const isFocused = useIsFocused();
  return (
    <Screen fill="black">
      {isFocused && <StatusBar style="light" />}
      {children}
    </Screen>
  );
}
