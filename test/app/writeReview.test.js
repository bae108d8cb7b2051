import { HOUR_MS, SECOND_MS } from '@hanip/rules';
import {
  ago,
  button,
  chooseOption,
  choosePhotos,
  customer,
  fill,
  fillReview,
  heading,
  launchAtReviewForm,
  launchAtReward,
  launchAtShop,
  launchAtTab,
  passTime,
  phone,
  photosIn,
  press,
  queryButton,
  records,
  releaseReplies,
  rows,
  savedReviews,
  screen,
  traffic,
  within,
} from './support';

const TEXT = 'The salt bread was still warm.';

let shop;

beforeEach(() => {
  shop = records.addOfferingShop();
});

describe('the way to the form', () => {
  test.each([
    ['Reward', launchAtReward, 'Write review'],
    ['History', () => launchAtTab('History'), 'Review'],
    ['Shop Detail', () => launchAtShop(shop), 'Write review'],
  ])('leads from %s after a verified visit', async (_screen, open, buttonName) => {
    records.addVisit(customer, shop);
    await open();

    await press(buttonName);

    expect(heading('Write Review')).toBeOnTheScreen();
  });

  test('check 8: is nowhere on Shop Detail for a user with no visit', async () => {
    records.addVisit(records.addUser(), shop);

    await launchAtShop(shop);

    expect(heading('Corner Cafe')).toBeOnTheScreen();
    expect(queryButton(/review/i)).toBeNull();
  });

  test('is closed by a visit that expired', async () => {
    records.addVisit(customer, shop, { verifiedAt: ago(2 * HOUR_MS) });

    await launchAtShop(shop);

    expect(heading('Corner Cafe')).toBeOnTheScreen();
    expect(queryButton(/review/i)).toBeNull();
  });
});

test('check 9: 4 stars, text and 3 photos appear on Shop Detail, and the average updates', async () => {
  records.addReview(records.addVisit(records.addUser(), shop), { stars: 5 });
  records.addRedeemedVisit(customer, shop);
  await launchAtShop(shop);
  await press('Write review');
  await fillReview({ stars: 4, text: TEXT });
  await choosePhotos('bread', 'cup', 'room');

  await press('Submit review');

  const [newest] = screen.getAllByTestId('review-card');
  expect(within(newest).getByText(TEXT)).toBeOnTheScreen();
  expect(within(newest).getByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  expect(photosIn(newest)).toHaveLength(3);
  expect(rows('rating-summary')).toEqual([['4.5', '2 reviews, all from verified visits']]);
});

describe('the form', () => {
  beforeEach(async () => {
    records.addRedeemedVisit(customer, shop);
    await launchAtReviewForm();
  });

  test('needs stars', async () => {
    await fill('Your review', TEXT);

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a star rating.');
  });

  test.each([
    ['9 characters', 'a'.repeat(9), 'Write at least 10 characters.'],
    ['9 characters amid spaces', `  ${'a'.repeat(9)}  `, 'Write at least 10 characters.'],
    ['1,001 characters', 'a'.repeat(1001), 'Use 1,000 characters or fewer.'],
  ])('faults %s', async (_case, text, message) => {
    await fillReview({ text });

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(traffic.to('POST /reviews')).toEqual([]);
  });

  test.each([
    ['10 characters', 'a'.repeat(10)],
    ['1,000 emoji', '🥐'.repeat(1000)],
  ])('takes %s with no photo', async (_case, text) => {
    await fillReview({ stars: 5, text });

    await press('Submit review');

    expect(savedReviews()).toEqual([{ stars: 5, text, pictures: [] }]);
  });

  test('counts characters as people do', async () => {
    await fill('Your review', '맛있어요 🥐 ');

    expect(screen.getByText('6 / 1,000')).toBeOnTheScreen();
  });

  test('check 9: does not let a 4th photo be added', async () => {
    await choosePhotos('bread', 'cup', 'room');

    expect(button('Add a photo')).toBeDisabled();
  });

  test('asks the gallery for only as many photos as there is room for', async () => {
    await choosePhotos('bread', 'cup');

    await choosePhotos();

    expect(phone.device.photos.pickFromGallery.mock.calls).toEqual([[3], [1]]);
  });

  test('sends photos from the gallery and the camera, in their order', async () => {
    await fillReview();
    await choosePhotos('bread', 'cup');
    phone.picks = ['room'];
    await press('Add a photo');
    await chooseOption('Take photo');

    await press('Submit review');

    expect(savedReviews()).toMatchObject([{ pictures: ['bread', 'cup', 'room'] }]);
  });

  test('leaves out a photo that was removed', async () => {
    await fillReview();
    await choosePhotos('bread', 'cup');

    await press('Remove photo 1');
    await press('Submit review');

    expect(savedReviews()).toMatchObject([{ pictures: ['cup'] }]);
  });

  test('does not open the camera without permission, and says why', async () => {
    phone.cameraPermission = { granted: false, canAskAgain: false };

    await press('Add a photo');
    await chooseOption('Take photo');

    expect(phone.device.photos.takePhoto).not.toHaveBeenCalled();
    expect(screen.getByText('Hanip needs camera access to take a photo.')).toBeOnTheScreen();
  });

  test('offers the sources of a photo once on a double tap', async () => {
    await press('Add a photo');
    const firstSheet = phone.choice;

    await press('Add a photo');

    expect(phone.choice).toBe(firstSheet);
  });

  test('says so when a photo cannot be read', async () => {
    phone.device.photos.keep.mockRejectedValueOnce(new Error('Could not decode the image'));

    await choosePhotos('broken');

    expect(screen.getByText(/^We couldn't add .* photo/)).toBeOnTheScreen();
  });

  test('keeps the photos picked with one that cannot be read', async () => {
    phone.device.photos.keep.mockRejectedValueOnce(new Error('Could not decode the image'));

    await choosePhotos('broken', 'cup', 'room');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  });

  test('uploads the photos first, showing its progress', async () => {
    traffic.hold('POST /media');
    await fillReview();
    await choosePhotos('bread', 'cup');

    await press('Submit review');

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1 of 2…' })).toBeOnTheScreen();
    expect(traffic.to('POST /reviews')).toEqual([]);
  });

  test('gives an upload longer than 10 s', async () => {
    traffic.hold('POST /media');
    await fillReview();
    await choosePhotos('bread');
    await press('Submit review');

    await passTime(30 * SECOND_MS);
    await releaseReplies();

    expect(savedReviews()).toMatchObject([{ pictures: ['bread'] }]);
  });

  test('sends once on a double tap', async () => {
    traffic.hold('POST /reviews');
    await fillReview();

    await press('Submit review');
    await press('Submit review');

    expect(traffic.to('POST /reviews')).toHaveLength(1);
  });

  test('returns to History, which now offers to edit the review', async () => {
    await fillReview();

    await press('Submit review');

    expect(screen.getByText('Thanks! Your review is saved.')).toBeOnTheScreen();
    expect(within(screen.getByTestId('visit-card')).getByText('Edit review')).toBeOnTheScreen();
  });
});
