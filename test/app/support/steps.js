// Steps that many tests take on the way to their own subject.
import { screen } from '@testing-library/react-native';
import { chooseOption } from './events';
import { launchSignedIn } from './launch';
import { fill, press, tap } from './touch';
import { phone, records } from './world';

export async function signInAs({ email, password }) {
  await fill('Email address', email);
  await fill('Password', password);
  await press('Sign in');
}

export async function askForPhoneCode(typedNumber = '010-2345-6789') {
  await openTab('Phone');
  await fill('Phone number', typedNumber);
  await press('Send code');
}

export async function giveSignUpDetails({ displayName, email, password }) {
  await press('Create an account');
  await fill('Display name', displayName);
  await fill('Email address', email);
  await fill('Password', password);
  await press('Send code');
}

export async function enterSignUpCode(code) {
  await fill('6-digit code', code);
  await press('Create account');
}

export async function signUpAs(details) {
  await giveSignUpDetails(details);
  await enterSignUpCode(records.codes.get(details.email).code);
}

export async function agreeToAll() {
  await press('Agree to all', 'checkbox');
  await press('Agree and continue');
}

export function openTab(name) {
  return press(name, 'tab');
}

export function tapPin(shop) {
  return tap(screen.getByLabelText(`${shop.name}, ${shop.offer.serviceItemName}`));
}

export async function fillReview({ stars = 4, text = 'Good coffee, and a quiet room.' } = {}) {
  await press(`${stars} stars`, 'radio');
  await fill('Your review', text);
}

export async function choosePhotos(...pictures) {
  phone.picks = pictures;
  await press('Add a photo');
  await chooseOption('Choose photos');
}

// These open the app first, signed in.

export async function launchAtTab(name) {
  await launchSignedIn();
  await openTab(name);
}

export async function launchAtShop(shop) {
  await launchSignedIn();
  await tapPin(shop);
}

export async function launchAtScanner(shop) {
  await launchAtShop(shop);
  await press('Verify Visit');
}

export async function launchAtReward() {
  await launchAtTab('History');
  await press('Show reward');
}

export async function launchAtReviewForm() {
  await launchAtTab('History');
  await press('Review');
}

export async function launchAtSettings() {
  await launchSignedIn();
  await press('Settings');
}
