import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { DEFAULT_CENTRE } from '@hanip/rules';
import { useImperativeHandle } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const JPEG_START = Buffer.from('ffd8ff', 'hex');

// A test's picture is just a word, which travels inside the bytes of its upload.
export function pictureIn(bytes) {
  return bytes.subarray(JPEG_START.length).toString();
}

// A phone on which all is allowed and all works. A test changes its state, or mocks a part of
// `device`, which is what the app is handed.
export class Phone extends EventEmitter {
  language = 'en';
  isOnline = true;
  // Null while the phone has no signal.
  position = { ...DEFAULT_CENTRE, accuracy: 10, mocked: false };
  locationAccess = { status: 'precise', canAskAgain: true };
  cameraPermission = { granted: true, canAskAgain: true };
  token = null;
  endedTokens = [];
  pushToken = 'this-phone';
  // The alert or the link that was tapped to start the app.
  launchingAlert = null;
  launchingLink = null;
  // What the system's alert is asking, if it is showing.
  question = null;
  // What the system is offering to choose from, if anything.
  choice = null;
  mapApps = ['apple'];
  // The pictures that the user will pick. Both folders map a file to its picture.
  picks = [];
  cache = new Map();
  documents = new Map();
  animateToRegion = jest.fn();

  device = {
    platform: Platform.OS,
    SafeAreaProvider,
    Map: (props) => <StillMap animateToRegion={this.animateToRegion} {...props} />,
    Marker: (props) => <Pressable testID="pin" role="button" {...props} />,
    Scanner: (props) => <View testID="scanner" {...props} />,
    camera: {
      getPermission: async () => this.cameraPermission,
      requestPermission: jest.fn(async () => this.cameraPermission),
    },
    location: {
      getAccess: async () => this.locationAccess,
      requestAccess: jest.fn(async () => this.locationAccess),
      getLastKnownPosition: jest.fn(async () => null),
      watchPosition: (handler) => {
        const report = (position) => handler({ takenAt: Date.now(), ...position });
        return this.follow('position', report, this.position);
      },
    },
    network: {
      subscribe: (handler) => this.follow('network', handler, this.isOnline),
      canReach: jest.fn(async () => this.isOnline),
    },
    tokenStore: {
      read: jest.fn(async () => this.token),
      write: async (token) => (this.token = token),
      clear: async () => (this.token = null),
      readEnded: async () => this.endedTokens,
      writeEnded: async (tokens) => (this.endedTokens = tokens),
    },
    links: {
      openPage: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
      findMapApps: async () => this.mapApps,
      openDirections: jest.fn(async () => {}),
      call: jest.fn(async () => {}),
      share: jest.fn(async () => {}),
      onOpen: (handler) => {
        const { launchingLink } = this;
        this.launchingLink = null;
        return this.follow('linkOpened', handler, launchingLink);
      },
    },
    confirm: jest.fn(
      (question) => new Promise((resolve) => (this.question = { ...question, resolve })),
    ),
    choose: (choice) => new Promise((resolve) => (this.choice = { ...choice, resolve })),
    haptics: { success: jest.fn() },
    photos: {
      pickFromGallery: jest.fn(async () => this.cachePicks()),
      takePhoto: jest.fn(async () => this.cachePicks()),
      keep: jest.fn(async (uri) => addFile(this.documents, this.cache.get(uri))),
      uriOf: (name) => `file:///documents/${name}`,
      uploadPart: async (name) => this.readDocument(name),
      discard: async (name) => this.documents.delete(name),
    },
    push: {
      requestPermission: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      register: jest.fn(async () => this.pushToken),
      onReceive: (handler) => this.follow('alertReceived', handler),
      onOpen: (handler) => {
        const { launchingAlert } = this;
        this.launchingAlert = null;
        return this.follow('alertTapped', handler, launchingAlert);
      },
    },
  };

  follow(event, handler, firstValue = null) {
    if (firstValue !== null) queueMicrotask(() => handler(firstValue));
    this.on(event, handler);
    return () => this.off(event, handler);
  }

  cachePicks() {
    return this.picks.splice(0).map((picture) => addFile(this.cache, picture));
  }

  readDocument(name) {
    if (!this.documents.has(name)) throw new Error(`There is no document named ${name}.`);
    return new File([JPEG_START, this.documents.get(name)], name, { type: 'image/jpeg' });
  }
}

function addFile(folder, picture) {
  const name = `${randomUUID()}.jpg`;
  folder.set(name, picture);
  return name;
}

// It sends no event of its own, just as a real map may not.
function StillMap({ ref, animateToRegion, ...props }) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="map" {...props} />;
}
