// Drafts that were left, or that the world has overtaken.
import { HOUR_MS } from '@hanip/rules';
import {
  ago,
  answerQuestion,
  choosePhotos,
  customer,
  fill,
  fillReview,
  heading,
  launchAtReviewForm,
  ordinaryStorage,
  phone,
  press,
  pullToRefresh,
  queryButton,
  records,
  savedReviews,
  screen,
} from './support';

const TEXT = 'The salt bread was still warm.';
const EDITED_TEXT = 'The salt bread was still very warm.';

let visit;

beforeEach(async () => {
  visit = records.addVisit(customer, records.addShop());
  await launchAtReviewForm();
  await fillReview({ stars: 4, text: TEXT });
  await choosePhotos('bread', 'cup');
});

test('History marks a visit that has a draft', async () => {
  await press('Back');

  expect(screen.getByTestId('visit-card')).toHaveTextContent(/Draft/);
});

describe.each([
  ['visit expired', () => ({ verifiedAt: ago(2 * HOUR_MS) }), /^This visit has expired/],
  ['review was removed', () => ({ reviewRemoved: true }), /removed after a report/],
])('a draft whose %s', (_event, changes, reason) => {
  beforeEach(async () => {
    await press('Back');
    Object.assign(visit, changes());
    await pullToRefresh();
    await press('View draft');
  });

  test('can still be read', () => {
    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(TEXT);
  });

  test("says why it can't be submitted", () => {
    expect(screen.getByRole('alert')).toHaveTextContent(reason);
    expect(queryButton('Submit review')).toBeNull();
  });

  test('can be discarded, photos and all', async () => {
    await press('Discard draft');
    await answerQuestion('Discard');

    expect(heading('History')).toBeOnTheScreen();
    expect(await ordinaryStorage()).not.toContain(TEXT);
    expect(phone.documents.size).toBe(0);
  });
});

describe('an edit that removed a photo and was left', () => {
  beforeEach(async () => {
    await press('Submit review');
    await press('Edit review');
    await press('Remove photo 1');
    await press('Back');
    await press('Edit review');
  });

  test('says that it is not the published review', () => {
    expect(screen.getByText(/^These are changes you didn't save/)).toBeOnTheScreen();
  });

  test('once discarded, costs a later edit no photo', async () => {
    await press('Discard');
    await answerQuestion('Discard');

    await fill('Your review', EDITED_TEXT);
    await press('Save changes');

    expect(savedReviews()).toEqual([{ stars: 4, text: EDITED_TEXT, pictures: ['bread', 'cup'] }]);
  });

  test('stays when discarding it is cancelled', async () => {
    await press('Discard');

    await answerQuestion('Cancel');

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

function removeFirstPhoto() {
  const [review] = records.reviews;
  Object.assign(review, { photoKeys: review.photoKeys.slice(1), updatedAt: new Date() });
}

describe.each([
  ['lost a photo', removeFirstPhoto, /^Your review was posted or changed after/, ['cup']],
  ['was deleted', () => records.reviews.pop(), /^The review you were editing was deleted/, []],
])('an edit of a review that %s on another phone', (_event, changeElsewhere, notice, pictures) => {
  beforeEach(async () => {
    await press('Submit review');
    await press('Edit review');
    await fill('Your review', EDITED_TEXT);
    changeElsewhere();
    await press('Save changes');
  });

  test('says so before anything is saved', () => {
    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(savedReviews().map(({ text }) => text)).not.toContain(EDITED_TEXT);
  });

  test('is then saved with the photos that it shows', async () => {
    expect(screen.getByText(`${pictures.length} of 3`)).toBeOnTheScreen();

    await press(/^(Save changes|Submit review)$/);

    expect(savedReviews()).toEqual([{ stars: 4, text: EDITED_TEXT, pictures }]);
  });
});
