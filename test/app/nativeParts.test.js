// Only a phone would show these going wrong, so the tests look at what the native parts are told.
import * as SplashScreen from 'expo-splash-screen';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  customer,
  fire,
  launch,
  launchAtReviewForm,
  launchAtSettings,
  launchAtShop,
  launchSignedIn,
  leavePending,
  metresNorth,
  phone,
  press,
  records,
  screen,
  within,
} from './support';

jest.mock('expo-splash-screen');

// The library's mock leaves out the view around the rows, which is accessible unless told not to be.
const mockSheet = ({ accessible = true, children }) => (
  <View accessible={accessible}>{children}</View>
);

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  default: (props) => mockSheet(props),
}));

function around(element, Component) {
  if (!element || element.type === Component) return element;
  return around(element.parent, Component);
}

async function openNameDialog() {
  await launchAtSettings();
  await press('Change name');
}

test('the splash screen stays up until the last sign-in is restored', async () => {
  const readToken = leavePending(phone.device.tokenStore.read);

  await launchSignedIn();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await readToken(phone.token);
  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('gestures have their root view', async () => {
  await launchSignedIn();

  expect(around(screen.getByTestId('map'), GestureHandlerRootView)).not.toBeNull();
});

// VoiceOver takes an accessible view as one element, and never reaches what is inside it.
test('the sheet leaves its rows to a screen reader', async () => {
  records.addOfferingShop();

  await launchSignedIn();

  const isElement = (node) => typeof node.type === 'string' && node.props.accessible;
  const outermostElements = screen.UNSAFE_root.findAll(isElement, { deep: false });
  expect(outermostElements.map(({ props }) => props.testID)).toContain('shop-row');
});

test.each([
  ['Email address', launch],
  ['Your review', launchAtReviewForm],
  ['Display name', openNameDialog],
])('the form with "%s" makes room for the keyboard, and scrolls', async (label, open) => {
  records.addVisit(customer, records.addShop());

  await open();

  const scroller = around(screen.getByLabelText(label), ScrollView);
  expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');
  expect(around(scroller, KeyboardAvoidingView).props.behavior).toBe('padding');
});

test("Android's back button closes a dialog", async () => {
  await openNameDialog();

  await fire(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByLabelText('Display name')).toBeNull();
});

test("a dot's marker, all of which takes taps, is no larger than the dot", async () => {
  records.addOfferingShop();
  records.addOfferingShop({ name: 'Oven Door', ...metresNorth(40) });

  await launchSignedIn();

  const marker = around(screen.getByLabelText('Oven Door, Americano'), phone.device.Marker);
  expect(marker.props.size).toEqual({ width: 24, height: 24 });
});

test('only a swipe from the edge leaves a shop, so its photos can be swiped', async () => {
  await launchAtShop(records.addOfferingShop());

  const topScreen = screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false }).at(-1);
  expect(within(topScreen).getByRole('button', { name: 'Get directions' })).toBeOnTheScreen();
});

test('the photo viewer zooms to four times the size', async () => {
  const shop = records.addOfferingShop();
  records.addReview(records.addVisit(records.addUser(), shop), { photoKeys: ['bread'] });
  await launchAtShop(shop);

  await press('Open photo 1 of 1');

  const gallery = screen.UNSAFE_getAllByProps({ maxScale: 4 })[0];
  expect(within(gallery).getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});
