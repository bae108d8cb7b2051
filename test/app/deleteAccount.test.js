import {
  button,
  choosePhotos,
  customer,
  fillReview,
  goOffline,
  happen,
  launch,
  launchAtReviewForm,
  live,
  ordinaryStorage,
  phone,
  press,
  quit,
  records,
  restart,
  screen,
  signedInUser,
  traffic,
} from './support';

const TEXT = 'The salt bread was still warm.';
const DELETED = 'Your account is deleted.';
const WHOLE_DRAFT = { hasText: true, pictures: ['bread'] };
const NO_DRAFT = { hasText: false, pictures: [] };

async function draftOnPhone() {
  const stored = await ordinaryStorage();
  return { hasText: stored.includes(TEXT), pictures: [...phone.documents.values()] };
}

beforeEach(async () => {
  records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview({ text: TEXT });
  await choosePhotos('bread');
  await press('Back');
  await press('Settings');
  await press('Delete account');
});

describe('deleting the account', () => {
  test('can be called off', async () => {
    await press('Cancel');

    expect(screen.queryByText('Delete your account?')).toBeNull();
    expect(signedInUser()).toBe(customer);
  });

  test('goes ahead once confirmed, and says so on the sign-in screen', async () => {
    await press('Delete');

    expect(records.users).toEqual([]);
    expect(button('Sign in')).toBeOnTheScreen();
    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('takes its drafts off the phone, photos and all', async () => {
    await press('Delete');

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });

  test('says so though the socket is dropped before the reply comes', async () => {
    traffic.hold('DELETE /me');
    await press('Delete');

    await happen(() => live.dismissAll());

    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('is blocked offline', async () => {
    await goOffline();

    await press('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
  });

  test('is not claimed when the sign-in had already ended', async () => {
    records.endSignInsOf(customer);

    await press('Delete');

    expect(screen.getByText("You've been signed out. Please sign in again.")).toBeOnTheScreen();
  });
});

describe('a deletion whose reply is lost', () => {
  test('still says that the account is deleted', async () => {
    traffic.drop('DELETE /me');

    await press('Delete');

    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('still takes the drafts off the phone', async () => {
    traffic.drop('DELETE /me');

    await press('Delete');

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });

  test('takes them at the next launch, if the app was closed while it waited', async () => {
    traffic.hold('DELETE /me');
    await press('Delete');
    await quit();
    expect(await draftOnPhone()).toEqual(WHOLE_DRAFT);

    await launch();

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });
});

describe('a deletion that fails', () => {
  beforeEach(async () => {
    traffic.fail('DELETE /me');
    await press('Delete');
  });

  test('leaves the user signed in, with the reason', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/^Hanip is unavailable/);
    expect(signedInUser()).toBe(customer);
  });

  test('leaves the drafts to outlive a later 401', async () => {
    records.endSignInsOf(customer);

    await restart();

    expect(await draftOnPhone()).toEqual(WHOLE_DRAFT);
  });
});
