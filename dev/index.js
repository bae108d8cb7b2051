import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Only one side may be loaded: the phone's map fails in a browser, and the preview needs one.
const { default: Root } =
  Platform.OS === 'web' ? require('./preview/Preview') : require('./PhoneApp');

registerRootComponent(Root);
