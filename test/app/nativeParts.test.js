// Only a phone would show these going wrong, so the tests look at what the native parts are told.
import BottomSheet from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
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

test.each([
  ['keeps its own height', 'enableDynamicSizing'],
  ['leaves its rows to a screen reader', 'accessible'],
])('the sheet %s, with %s off', async (_behaviour, prop) => {
  await launchSignedIn();

  expect(screen.UNSAFE_getByType(BottomSheet).props[prop]).toBe(false);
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
