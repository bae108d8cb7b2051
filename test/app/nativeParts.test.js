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
  launchSignedIn,
  leavePending,
  phone,
  press,
  records,
  screen,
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
