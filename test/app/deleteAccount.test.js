import { BackHandler } from 'react-native';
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
  releaseReplies,
  restart,
  screen,
  signedInUser,
  tap,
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

async function confirmDeletion() {
  await press('I understand, and want to delete my account', 'checkbox');
  await press('Delete');
}

function pressPhonesBackButton() {
  const [, goBack] = BackHandler.addEventListener.mock.lastCall;
  return happen(goBack);
}

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview({ text: TEXT });
  await choosePhotos('bread');
  await press('Back');
  await press('Settings');
  await press('Delete account');
});

describe('deleting the account', () => {
  test('names the wait before signing up again', () => {
    expect(screen.getByText(/only once 6 hours have passed since that visit/)).toBeOnTheScreen();
  });

  test('waits for the box to be ticked', async () => {
    await press('Delete');

    expect(signedInUser()).toBe(customer);
  });

  test('does not have its box ticked by a double tap on "Delete account"', async () => {
    await tap(screen.getByRole('checkbox'));

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test.each([
    ['Back', () => press('Back')],
    ["the phone's back button", pressPhonesBackButton],
  ])('can be called off with %s', async (_way, goBack) => {
    await goBack();

    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(signedInUser()).toBe(customer);
  });

  test('cannot be left while its request is on the way', async () => {
    traffic.hold('GET /me');
    await confirmDeletion();

    await pressPhonesBackButton();

    expect(button('Delete')).toBeBusy();
  });

  test('shows Back as unavailable while its request is on the way', async () => {
    traffic.hold('GET /me');

    await confirmDeletion();

    expect(button('Back')).toBeDisabled();
  });

  test('goes ahead once confirmed', async () => {
    await confirmDeletion();

    expect(records.users).toEqual([]);
  });

  test('says on the sign-in screen that it is done', async () => {
    await confirmDeletion();

    expect(button('Sign in')).toBeOnTheScreen();
    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('takes its drafts off the phone, photos and all', async () => {
    await confirmDeletion();

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });

  test('says that it is done though the socket is dropped before the reply', async () => {
    traffic.hold('DELETE /me');
    await confirmDeletion();

    await happen(() => live.dismissAll());

    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('is blocked offline', async () => {
    await goOffline();

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
  });

  test('is not claimed when the sign-in had already ended', async () => {
    records.endSignInsOf(customer);

    await confirmDeletion();

    expect(screen.getByText("You've been signed out. Please sign in again.")).toBeOnTheScreen();
  });
});

describe('a deletion whose reply is lost', () => {
  test('still says that the account is deleted', async () => {
    traffic.drop('DELETE /me');

    await confirmDeletion();

    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('counts as done when a second try meets a 401', async () => {
    traffic.hold('GET /me');
    traffic.fail('DELETE /me');
    await confirmDeletion();
    traffic.fail('GET /me');
    await releaseReplies();
    records.endSignInsOf(customer);
    traffic.mend('GET /me');

    await press('Delete');

    expect(screen.getByText(DELETED)).toBeOnTheScreen();
  });

  test('still takes the drafts off the phone', async () => {
    traffic.drop('DELETE /me');

    await confirmDeletion();

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });

  test('takes them at the next launch, if the app was closed while it waited', async () => {
    traffic.hold('DELETE /me');
    await confirmDeletion();
    await quit();
    expect(await draftOnPhone()).toEqual(WHOLE_DRAFT);

    await launch();

    expect(await draftOnPhone()).toEqual(NO_DRAFT);
  });
});

describe('a deletion that fails', () => {
  beforeEach(async () => {
    traffic.fail('DELETE /me');
    await confirmDeletion();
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
