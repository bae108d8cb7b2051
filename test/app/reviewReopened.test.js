import {
  button,
  choosePhotos,
  customer,
  fill,
  fillReview,
  launchAtReviewForm,
  leavePending,
  phone,
  press,
  records,
  releaseReplies,
  savedReviews,
  screen,
  traffic,
} from './support';

const LATER_TEXT = 'On second thoughts, even better.';

async function reopenForm() {
  await press('Back');
  await press('Review');
}

beforeEach(async () => {
  records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview({ stars: 4 });
});

describe('a form opened again while its review is being sent', () => {
  beforeEach(async () => {
    await choosePhotos('bread');
    traffic.hold('POST /media');
    await press('Submit review');
    traffic.mend('POST /media');
    await reopenForm();
  });

  test('cannot send it a second time', () => {
    expect(button('Submit review')).toBeBusy();
  });

  test('goes on to edit the saved review, with its photos', async () => {
    await releaseReplies();

    await fill('Your review', LATER_TEXT);
    await press('Save changes');

    expect(savedReviews()).toEqual([{ stars: 4, text: LATER_TEXT, pictures: ['bread'] }]);
  });
});

describe('a form opened again while a photo is being added', () => {
  beforeEach(async () => {
    const finishKeeping = leavePending(phone.device.photos.keep);
    await choosePhotos('bread');
    await reopenForm();
    await fill('Your review', LATER_TEXT);
    phone.documents.set('kept.jpg', 'bread');
    await finishKeeping('kept.jpg');
  });

  test('gets that photo', () => {
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('keeps in its draft what was typed meanwhile', async () => {
    await reopenForm();

    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(LATER_TEXT);
  });
});
