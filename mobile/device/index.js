import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { camera, Scanner } from './camera';
import { choose } from './choose';
import { confirm } from './confirm';
import { haptics } from './haptics';
import { links } from './links';
import { location } from './location';
import { Map, Marker } from './map';
import { network } from './network';
import { photos } from './photos';
import { pushService } from './pushService';
import { tokenStore } from './tokenStore';

// Everything the app needs from the phone. Screens reach it through useDevice().
export const device = {
  SafeAreaProvider,
  Map,
  Marker,
  Scanner,
  camera,
  location,
  network,
  tokenStore,
  links,
  confirm,
  choose,
  haptics,
  photos,
  push: pushService,
  platform: Platform.OS,
};
