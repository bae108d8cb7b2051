import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import DisplayText from '../DisplayText';
import ActionBar from '../layout/ActionBar';
import Screen from '../layout/Screen';
import ScrollingBody from '../layout/ScrollingBody';
import Text from '../Text';

// The frame of the steps between the first sign-in and the map.
export default function WelcomeStep({ title, lead, actions, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <ScrollingBody style={styles.body}>
        <View style={styles.heading}>
          <DisplayText role="heading">{title}</DisplayText>
          <Text color="quiet">{lead}</Text>
        </View>
        {children}
      </ScrollingBody>
      <ActionBar>{actions}</ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 16, paddingTop: 28, paddingHorizontal: 24 },
  heading: { gap: 4 },
});
