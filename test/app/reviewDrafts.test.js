import {
  answerQuestion,
  choosePhotos,
  customer,
  fill,
  fillReview,
  goOffline,
  launchAtReviewForm,
  leavePending,
  openTab,
  ordinaryStorage,
  phone,
  press,
  records,
  restart,
  savedReviews,
  screen,
  signInAs,
  traffic,
} from './support';

const TEXT = 'The salt bread was still warm.';
const REVIEW = { stars: 4, text: TEXT, pictures: ['bread', 'cup'] };

let visit;

function expectTheDraft() {
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
  expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
}

async function reopenForm() {
  await openTab('History');
  await press('Review');
}

async function loseSignIn() {
  records.endSignInsOf(customer);
  await press('Submit review');
}

async function signOutAnyway() {
  await press('Back');
  await press('Settings');
  await press('Sign out');
  await answerQuestion('Sign out anyway');
}

beforeEach(async () => {
  visit = records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview(REVIEW);
  await choosePhotos(...REVIEW.pictures);
});

describe('a draft', () => {
  test('is there when the form is opened again', async () => {
    await press('Back');

    await press('Review');

    expectTheDraft();
  });

  test('outlives a restart', async () => {
    await restart();

    await reopenForm();

    expectTheDraft();
  });

  test('has photos that outlive the cache', async () => {
    phone.cache.clear();
    await restart();
    await reopenForm();

    await press('Submit review');

    expect(savedReviews()).toEqual([REVIEW]);
  });

  test('is in storage while the picker is open, when Android may kill the app', async () => {
    leavePending(phone.device.photos.pickFromGallery);
    await fill('Your review', 'The last words typed.');

    await choosePhotos();

    expect(await ordinaryStorage()).toContain('The last words typed.');
  });

  test('lets go of the file of a photo that is removed', async () => {
    await press('Remove photo 1');

    expect([...phone.documents.values()]).toEqual(['cup']);
  });

  test.each(['POST /media', 'POST /reviews'])(
    'outlives a submit that fails at %s',
    async (call) => {
      traffic.fail(call);
      await press('Submit review');

      await restart();
      await reopenForm();

      expectTheDraft();
    },
  );

  test('outlives a submit that is blocked offline', async () => {
    await goOffline();

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent("You're offline.");
    expectTheDraft();
  });

  test('outlives a 401', async () => {
    await loseSignIn();
    await signInAs(customer);

    await reopenForm();

    expectTheDraft();
  });

  test('is never shown to another account', async () => {
    const nextCustomer = records.addUser();
    records.addVisit(nextCustomer, visit.shop);
    await loseSignIn();
    await signInAs(nextCustomer);

    await reopenForm();

    expect(screen.getByLabelText('Your review')).toHaveDisplayValue('');
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  test.each([
    ['it is submitted', () => press('Submit review')],
    ['its author signs out', signOutAnyway],
  ])('leaves the phone, photos and all, when %s', async (_case, act) => {
    await act();

    expect(await ordinaryStorage()).not.toContain(TEXT);
    expect(phone.documents.size).toBe(0);
  });
});
