import BottomSheet from '@gorhom/bottom-sheet';
import { SECOND_MS } from '@hanip/rules';
import {
  HONGDAE,
  JEJU,
  announceOfferOf,
  fire,
  goOffline,
  launchSignedIn,
  panTo,
  passTime,
  press,
  queryButton,
  records,
  screen,
} from './support';

const CLOSED = "Service isn't available in this area yet.";

// Leaves only the south of the country open. Gives the function that opens Seoul again.
function closeSeoul() {
  const { north } = records.region;
  records.region.north = 36;
  return () => (records.region.north = north);
}

test('check 12: over a region that is not enabled, a banner says so', async () => {
  await launchSignedIn();

  await panTo(JEJU);

  expect(screen.getByText(CLOSED)).toBeOnTheScreen();
});

describe('that banner goes', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await panTo(JEJU);
  });

  test('back in an open region', async () => {
    await panTo(HONGDAE);

    expect(screen.queryByText(CLOSED)).toBeNull();
  });

  test('when the map is moved away offline', async () => {
    await goOffline();

    await panTo({ lat: 37.5, lng: 127 });

    expect(screen.queryByText(CLOSED)).toBeNull();
  });

  test('with See Hongdae', async () => {
    await press('See Hongdae');
    await passTime(SECOND_MS);

    expect(screen.queryByText(CLOSED)).toBeNull();
  });
});

test('a region that closes under an open map gets the banner within 30 s', async () => {
  await launchSignedIn();
  await passTime(2 * SECOND_MS);
  closeSeoul();

  await passTime(30 * SECOND_MS);

  expect(screen.getByText(CLOSED)).toBeOnTheScreen();
});

test('a region that opens loses the banner as its first offer appears', async () => {
  const reopen = closeSeoul();
  await launchSignedIn();
  await passTime(2 * SECOND_MS);
  reopen();

  await announceOfferOf(records.addOfferingShop());

  expect(screen.queryByText(CLOSED)).toBeNull();
});

test('the banner does not offer Hongdae while that is closed too', async () => {
  closeSeoul();
  await launchSignedIn();

  await panTo(JEJU);

  expect(screen.getByText(CLOSED)).toBeOnTheScreen();
  expect(queryButton('See Hongdae')).toBeNull();
});

test('the expanded list stops below the notices', async () => {
  await launchSignedIn();
  const fullHeight = () => screen.UNSAFE_getByType(BottomSheet).props.snapPoints.at(-1);
  const heightWithoutNotices = fullHeight();

  await fire(screen.getByTestId('map-notices'), 'layout', {
    nativeEvent: { layout: { height: 60 } },
  });

  expect(fullHeight()).toBeLessThan(heightWithoutNotices - 60);
});
