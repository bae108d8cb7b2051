import { SECOND_MS } from '@hanip/rules';
import {
  button,
  chooseOption,
  choosePhotos,
  customer,
  fillReview,
  launchAtReviewForm,
  passTime,
  phone,
  press,
  records,
  releaseReplies,
  savedReviews,
  screen,
  traffic,
} from './support';

beforeEach(async () => {
  records.addRedeemedVisit(customer, records.addShop());
  await launchAtReviewForm();
});

describe('the form', () => {
  test('check 9: does not let a 4th photo be added', async () => {
    await choosePhotos('bread', 'cup', 'room');

    expect(button('Add a photo')).toBeDisabled();
  });

  test('asks the gallery for only as many photos as there is room for', async () => {
    await choosePhotos('bread', 'cup');

    await choosePhotos();

    expect(phone.device.photos.pickFromGallery.mock.calls).toEqual([[3], [1]]);
  });

  test('says why the camera stays shut without permission', async () => {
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
});

describe('a submit', () => {
  beforeEach(() => fillReview());

  test('sends photos from the gallery and the camera, in their order', async () => {
    await choosePhotos('bread', 'cup');
    phone.picks = ['room'];
    await press('Add a photo');
    await chooseOption('Take photo');

    await press('Submit review');

    expect(savedReviews()).toMatchObject([{ pictures: ['bread', 'cup', 'room'] }]);
  });

  test('leaves out a photo that was removed', async () => {
    await choosePhotos('bread', 'cup');

    await press('Remove photo 1');
    await press('Submit review');

    expect(savedReviews()).toMatchObject([{ pictures: ['cup'] }]);
  });

  test('uploads the photos first, showing its progress', async () => {
    traffic.hold('POST /media');
    await choosePhotos('bread', 'cup');

    await press('Submit review');

    expect(screen.getByRole('progressbar', { name: 'Uploading photo 1 of 2…' })).toBeOnTheScreen();
    expect(traffic.to('POST /reviews')).toEqual([]);
  });

  test('gives an upload longer than 10 s', async () => {
    traffic.hold('POST /media');
    await choosePhotos('bread');
    await press('Submit review');

    await passTime(30 * SECOND_MS);
    await releaseReplies();

    expect(savedReviews()).toMatchObject([{ pictures: ['bread'] }]);
  });

  test.each([
    [413, 'TOO_LARGE', 'A photo is too large. Remove it and try again.'],
    [415, 'UNSUPPORTED_PHOTO', "A photo couldn't be read. Remove it and try again."],
  ])('words a photo refused with %i %s', async (status, code, message) => {
    traffic.fail('POST /media', { status, code });
    await choosePhotos('bread');

    await press('Submit review');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});
