import {
  answerQuestion,
  choosePhotos,
  customer,
  fillReview,
  goOffline,
  goOnline,
  launchAtReviewForm,
  openTab,
  press,
  records,
  releaseReplies,
  restart,
  savedReviews,
  screen,
  traffic,
  within,
} from './support';

const REVIEW = { stars: 4, text: 'The salt bread was still warm.', pictures: ['bread', 'cup'] };

let visit;

beforeEach(async () => {
  visit = records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview(REVIEW);
  await choosePhotos(...REVIEW.pictures);
});

describe('a submit', () => {
  test('returns to History, with the review open to editing', async () => {
    await press('Submit review');

    expect(screen.getByText('Thanks! Your review is saved.')).toBeOnTheScreen();
    expect(within(screen.getByTestId('visit-card')).getByText('Edit review')).toBeOnTheScreen();
  });

  test('is sent once on a double tap', async () => {
    traffic.hold('POST /reviews');

    await press('Submit review');
    await press('Submit review');

    expect(traffic.to('POST /reviews')).toHaveLength(1);
  });

  test.each(['POST /media', 'POST /reviews'])(
    'that fails at %s says that the draft is kept',
    async (call) => {
      traffic.fail(call);

      await press('Submit review');

      expect(screen.getByText('Your draft is kept on this phone.')).toBeOnTheScreen();
    },
  );

  test('that fails after the form was left says so', async () => {
    traffic.hold('POST /media');
    traffic.fail('POST /reviews');
    await press('Submit review');
    await press('Back');
    traffic.mend('POST /media');

    await releaseReplies();

    expect(screen.getByText(/^Your review may not have been saved/)).toBeOnTheScreen();
  });

  test('that a sign-out cuts short does not say that its draft is kept', async () => {
    traffic.hold('POST /media');
    await press('Submit review');
    await press('Back');
    await press('Settings');
    await press('Sign out');
    await answerQuestion('Sign out anyway');
    traffic.mend('POST /media');

    await releaseReplies();

    expect(screen.queryByText(/draft is kept/)).toBeNull();
  });

  test('that failed can be made again', async () => {
    traffic.fail('POST /reviews');
    await press('Submit review');
    records.photos.clear();
    traffic.mend('POST /reviews');

    await press('Submit review');

    expect(savedReviews()).toEqual([REVIEW]);
  });

  test('made again after a lost reply leaves one review with its photos', async () => {
    traffic.drop('POST /reviews');
    await press('Submit review');
    traffic.mend('POST /reviews');

    await press('Submit review');

    expect(screen.getByText('Thanks! Your review is saved.')).toBeOnTheScreen();
    expect(savedReviews()).toEqual([REVIEW]);
  });

  test("made again after a lost reply and a restart doesn't mark the review as edited", async () => {
    traffic.drop('POST /reviews');
    await press('Submit review');
    traffic.mend('POST /reviews');
    await restart();
    await openTab('History');
    await press('Edit review');

    await press('Save changes');

    expect(screen.getByText('Thanks! Your review is saved.')).toBeOnTheScreen();
    expect(records.reviews).toMatchObject([{ edited: false }]);
  });

  test('made offline stops saying so on reconnect', async () => {
    await goOffline();
    await press('Submit review');
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();

    await goOnline();

    expect(screen.queryByText("You're offline.")).toBeNull();
  });

  test('made offline is not sent on reconnect', async () => {
    await goOffline();
    await press('Submit review');

    await goOnline();

    expect(traffic.to('POST /media')).toEqual([]);
    expect(records.reviews).toEqual([]);
  });

  test('says so when the visit has expired meanwhile', async () => {
    visit.status = 'expired';

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent(/^This visit has expired/);
  });

  test("says so when the shop is the customer's own", async () => {
    visit.shop.owner.email = customer.email;

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent(/owner has your email address/);
  });
});
