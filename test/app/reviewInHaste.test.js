import {
  answerQuestion,
  button,
  choosePhotos,
  customer,
  fillReview,
  launchAtReviewForm,
  launchAtTab,
  press,
  records,
  releaseReplies,
  screen,
  tap,
  traffic,
} from './support';

let visit;

beforeEach(() => {
  visit = records.addVisit(customer, records.addShop());
});

test('a double tap on Review chooses no star', async () => {
  await launchAtReviewForm();

  await tap(screen.getByRole('radio', { name: '1 star' }));

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a double tap on Review does not publish the draft', async () => {
  await launchAtReviewForm();
  await fillReview();
  await press('Back');
  await press('Review');

  await tap(button('Submit review'));

  expect(records.reviews).toEqual([]);
});

test('a double tap removes only one photo', async () => {
  await launchAtReviewForm();
  await choosePhotos('bread', 'cup');

  await press('Remove photo 1');
  await tap(button('Remove photo 1'));

  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a deletion waits for an edit that is still uploading', async () => {
  records.addReview(visit);
  await launchAtTab('History');
  await press('Edit review');
  await choosePhotos('bread');
  traffic.hold('POST /media');
  await press('Save changes');
  await press('Delete review');
  await answerQuestion('Delete');
  traffic.forget();

  await releaseReplies();

  const changes = traffic.requests
    .map(({ call }) => call)
    .filter((call) => !call.startsWith('GET'));
  expect(changes).toEqual(['PATCH /reviews/:id', 'DELETE /reviews/:id']);
  expect(screen.getByText('Review deleted.')).toBeOnTheScreen();
});
