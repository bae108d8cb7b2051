import { isHiddenFromAccessibility } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import {
  JEJU,
  askForPhoneCode,
  customer,
  goOffline,
  launch,
  launchAtReward,
  launchAtScanner,
  launchAtSettings,
  launchAtShop,
  launchAtTab,
  launchSignedIn,
  panTo,
  phone,
  press,
  receiveAlert,
  records,
  scanCodeOf,
  screen,
  signInAs,
} from './support';

const CONTROL_ROLES = /^(button|checkbox|radio|switch|tab)$/;
const WORDS = /\p{L}/u;

let shop;

// Each screen and dialog: where its way starts, and the buttons pressed from there.
const SCREENS = [
  ['Sign-in', launch, []],
  ['Create account', launch, ['Create an account']],
  ['Reset password', launch, ['Forgot password?']],
  ['the code step', launchAtCodeStep, []],
  ['Agreements', launchWithoutAgreeing, []],
  ["If you don't agree", launchWithoutAgreeing, ["I don't agree"]],
  ['the permissions step', signInForTheFirstTime, []],
  ['Map', launchWithoutLocation, []],
  ['Search', launchSignedIn, ['Search shops and free items']],
  ['Shop Detail', openShop, []],
  ['Menu', openShopWithLongMenu, ['See all 9 items']],
  ['Report a problem', openShop, ['Report a problem']],
  ['the photo viewer', openShop, ['Open photo 1 of 2']],
  ['the report dialog', openShop, ['Report the review by Waffle Fan']],
  ['Write Review', openShop, ['Edit review']],
  ['Verify Visit', openShop, ['Verify Visit']],
  ['a refused visit', scanTooSoon, []],
  ['Reward', launchAtReward, []],
  ['Bookmarks', () => launchAtTab('Bookmarks'), []],
  ['History', () => launchAtTab('History'), []],
  ['Settings', launchAtSettings, []],
  ['the name dialog', launchAtSettings, ['Change name']],
  ['the account deletion dialog', launchAtSettings, ['Delete account']],
  ['Location use', launchAtSettings, ['Location use']],
  ['Hidden reviewers', launchAtSettings, ['Hidden reviewers']],
  ['Help', launchAtSettings, ['Help']],
];

async function launchAtCodeStep() {
  await launch();
  await askForPhoneCode();
}

async function signInForTheFirstTime() {
  await launch();
  await signInAs(customer);
}

function launchWithoutAgreeing() {
  customer.hasAgreed = false;
  return launchSignedIn();
}

function launchWithoutLocation() {
  phone.locationAccess = { status: 'denied', canAskAgain: false };
  return launchSignedIn();
}

function openShop() {
  return launchAtShop(shop);
}

function openShopWithLongMenu() {
  for (let id = 1; id <= 8; id += 1) shop.menu.push({ id, name: `Dish ${id}`, priceKrw: 9000 });
  return openShop();
}

async function scanTooSoon() {
  await launchAtScanner(shop);
  await scanCodeOf(shop);
}

function inView(isWanted) {
  const elements = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string');
  return elements.filter((element) => isWanted(element) && !isHiddenFromAccessibility(element));
}

// React Native gives onClick to whatever takes a press.
function pressables() {
  return inView(({ props }) => props.onClick ?? props.onPress);
}

function fields() {
  return inView(({ type }) => type === 'TextInput');
}

beforeEach(() => {
  shop = records.addOfferingShop({ photoKeys: ['front', 'counter'] });
  customer.bookmarks.add(shop);
  customer.hiddenAuthors.add(records.addUser());
  records.addReview(records.addVisit(customer, shop), { photoKeys: ['room'] });
  const anotherVisit = records.addVisit(records.addUser({ displayName: 'Waffle Fan' }), shop);
  records.addReview(anotherVisit, { photoKeys: ['bread', 'cup'] });
});

describe.each(SCREENS)('on %s', (_name, start, buttonNames) => {
  beforeEach(async () => {
    await start();
    for (const name of buttonNames) await press(name);
  });

  test('every control has a role and a label', () => {
    const labelled = screen.getAllByRole(CONTROL_ROLES, { name: WORDS });

    const unlabelled = pressables().filter((control) => !labelled.includes(control));
    expect(unlabelled.map((control) => control.props)).toEqual([]);
    fields().forEach((field) => expect(field).toHaveAccessibleName(WORDS));
  });

  test('every control has a 44 px target', () => {
    // The map sizes its own markers.
    const controls = pressables().filter((control) => control.props.testID !== 'pin');

    const sides = controls.flatMap((control) => {
      const { width, height, minWidth, minHeight } = StyleSheet.flatten(control.props.style);
      return [minWidth ?? width, minHeight ?? height];
    });
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(44);
    expect(sides).not.toHaveLength(0);
  });
});

describe('a screen reader is told of', () => {
  const announcements = AccessibilityInfo.announceForAccessibility;

  test('an error in a form', async () => {
    await launch();

    await signInAs({ ...customer, password: 'not the password' });

    expect(announcements).toHaveBeenLastCalledWith('Wrong email or password.');
  });

  test('a verified visit', async () => {
    const newShop = records.addOfferingShop({ name: 'Oven Door' });
    await launchAtScanner(newShop);

    await scanCodeOf(newShop);

    expect(announcements).toHaveBeenLastCalledWith('Visit verified');
  });

  test('a refused visit', async () => {
    await scanTooSoon();

    expect(announcements).toHaveBeenLastCalledWith('You were here recently');
  });

  test('a banner', async () => {
    await launchSignedIn();

    await panTo(JEJU);

    expect(announcements).toHaveBeenCalledWith("Service isn't available in this area yet.");
  });

  test('a banner only once, though the screens beneath have it too', async () => {
    await openShop();

    await goOffline();

    expect(announcements.mock.calls).toEqual([["You're offline. This may be out of date."]]);
  });

  test('a toast', async () => {
    await launchSignedIn();

    await receiveAlert(shop);

    expect(announcements).toHaveBeenLastCalledWith('Corner Cafe is offering Americano now');
  });
});
