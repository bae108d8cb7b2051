import {
  answerQuestion,
  button,
  choosePhotos,
  customer,
  fillReview,
  goOffline,
  goOnline,
  launchAtShop,
  press,
  queryButton,
  records,
  rows,
  savedReviews,
  screen,
  traffic,
} from './support';

describe("one's own review", () => {
  beforeEach(async () => {
    const shop = records.addOfferingShop();
    records.addRedeemedVisit(customer, shop);
    await launchAtShop(shop);
    await press('Write review');
    await fillReview({ stars: 4, text: 'My first thoughts.' });
    await choosePhotos('bread', 'cup');
    await press('Submit review');
  });

  test('is the only one for its visit', () => {
    expect(rows('review-card')).toHaveLength(1);
    expect(queryButton('Write review')).toBeNull();
  });

  test('opens for editing as it was saved', async () => {
    await press('Edit review');

    expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue('My first thoughts.');
    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('shows its new text after an edit', async () => {
    await press('Edit review');
    await fillReview({ text: 'My second thoughts.' });

    await press('Save changes');

    expect(screen.getByText('My second thoughts.')).toBeOnTheScreen();
  });

  test('moves the average when its stars are edited', async () => {
    await press('Edit review');
    await press('2 stars', 'radio');

    await press('Save changes');

    expect(rows('rating-summary')).toEqual([['2.0', '1 review, from a verified visit']]);
  });

  test('says that it was edited', async () => {
    await press('Edit review');
    await fillReview({ text: 'My second thoughts.' });

    await press('Save changes');

    expect(screen.getByText('Just now · Edited')).toBeOnTheScreen();
  });

  test('keeps the photos that an edit leaves, beside those it adds', async () => {
    await press('Edit review');
    await press('Remove photo 1');
    await choosePhotos('room');

    await press('Save changes');

    expect(savedReviews()).toMatchObject([{ pictures: ['cup', 'room'] }]);
  });

  test('is not posted again if the operator removed it while being edited', async () => {
    await press('Edit review');
    records.reviews = [];
    records.visits[0].reviewRemoved = true;

    await press('Save changes');

    expect(screen.getByRole('alert')).toHaveTextContent(/removed after a report/);
  });

  test('is deleted after a confirmation', async () => {
    await press('Delete review');
    expect(records.reviews).toHaveLength(1);

    await answerQuestion('Delete');

    expect(records.reviews).toEqual([]);
    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });

  test('goes once deleted, even if the list then fails to load', async () => {
    traffic.fail('GET /shops/:id/reviews');
    await press('Delete review');

    await answerQuestion('Delete');

    expect(rows('review-card')).toEqual([]);
  });

  test('stays when the question is cancelled', async () => {
    await press('Delete review');

    await answerQuestion('Cancel');

    expect(traffic.to('DELETE /reviews/:id')).toEqual([]);
  });

  test('shows a slow deletion as under way, with nothing to cancel', async () => {
    traffic.hold('DELETE /reviews/:id');
    await press('Delete review');

    await answerQuestion('Delete');

    expect(button('Deleting…')).toBeDisabled();
    expect(queryButton('Cancel')).toBeNull();
  });

  test('stays when the deletion fails, with the reason', async () => {
    traffic.fail('DELETE /reviews/:id');
    await press('Delete review');

    await answerQuestion('Delete');

    expect(screen.getByText(/^Hanip is unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('My first thoughts.')).toBeOnTheScreen();
  });

  test('stops blaming the connection for a failed deletion once it is back', async () => {
    await goOffline();
    await press('Delete review');
    await answerQuestion('Delete');
    expect(screen.getByText("You're offline.")).toBeOnTheScreen();

    await goOnline();

    expect(screen.queryByText("You're offline.")).toBeNull();
  });

  test('goes on a second try when the reply to its deletion was lost', async () => {
    traffic.drop('DELETE /reviews/:id');
    await press('Delete review');
    await answerQuestion('Delete');
    traffic.mend('DELETE /reviews/:id');

    await press('Delete review');
    await answerQuestion('Delete');

    expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
  });
});
