import { DAY_MS, HOUR_MS, REVIEW_HIDDEN_DAYS } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { unusedPhone } from '../support/account-fixtures.js';
import { bodyOf } from '../support/client.js';
import { caseOf, decideOn, sendDecision } from '../support/moderation.js';
import { stackForThisFile } from '../support/vitest.js';

const stack = stackForThisFile();
const { age, guest, inbox, jobs, offeringShop, signedInCustomers, signedInOperator } = stack;

const TEXT = 'The barista is a thief.';
const HIDDEN_MS = REVIEW_HIDDEN_DAYS * DAY_MS;

let shop, operator, author, reader, review;

beforeEach(async () => {
  [shop, operator] = [await offeringShop(), await signedInOperator()];
  [author, reader] = await signedInCustomers(2);
  const photoKeys = [await author.uploadedPhoto()];
  review = await author.visitAndReview(shop, { stars: 1, text: TEXT, photoKeys });
  await shop.owner.post(`${shop.path}/reviews/${review.id}/report`, { reason: 'rights' });
  await shop.replyTo(review, `"${TEXT}" Not so.`);
  await decideOn(operator, review, 'hide');
});

describe('a hidden review', () => {
  test.each([
    ["the shop's reviews", () => reader.get(`/shops/${shop.id}/reviews`)],
    ["the owner's reviews", () => shop.owner.get(`${shop.path}/reviews`)],
    ["its author's history", () => author.get('/visits')],
    ['its visit', () => author.get(`/visits/${review.visitId}`)],
    ['the reply to redeeming', () => author.patch(`/visits/${review.visitId}/redeem`)],
    ['the reply to a repeated edit', () => author.patch(`/reviews/${review.id}`, {})],
  ])("leaves a notice in the caller's language in %s", async (_, call) => {
    const { text } = await call().set('Accept-Language', 'ko');

    expect(text).toContain('"text":"신고가 접수되어 임시로 가려진 리뷰예요."');
  });

  test('gives its words and photos to no reader, author or owner', async () => {
    const replies = await Promise.all([
      reader.get(`/shops/${shop.id}/reviews`).expect(200),
      author.get(`/shops/${shop.id}/reviews`).expect(200),
      author.get('/visits').expect(200),
      author.patch(`/reviews/${review.id}`, {}).expect(200),
      shop.owner.get(`${shop.path}/reviews`).expect(200),
    ]);

    for (const { text } of replies) {
      expect(text).toContain(review.id);
      expect(text).not.toContain(TEXT);
      expect(text).not.toContain(review.photoKeys[0]);
    }
  });

  test('has no photos at their old addresses', async () => {
    expect(await guest.get(review.photoUrls[0])).toBeRefused(404, 'NOT_FOUND');
    expect(await guest.get(review.thumbUrls[0])).toBeRefused(404, 'NOT_FOUND');
  });

  test('is still whole for the operator', async () => {
    const photos = await bodyOf(operator.get(`/operator/reviews/${review.id}/photos`));

    expect(await caseOf(operator, review)).toMatchObject({ text: TEXT });
    expect(photos).toEqual([expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//)]);
  });

  test("is on the console's list of hidden ones", async () => {
    const { items } = await bodyOf(operator.get('/operator/reviews', { state: 'hidden' }));

    expect(items[0].id).toBe(review.id);
  });

  test("doesn't count in the rating", async () => {
    expect(await reader.detailOf(shop)).toMatchObject({ ratingCount: 0 });
  });

  test('stays out of the rating when another review is written', async () => {
    await reader.visitAndReview(shop, { stars: 5 });

    expect(await reader.detailOf(shop)).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  test.each([
    ['edited', () => author.patch(`/reviews/${review.id}`, { stars: 2 })],
    ['answered', () => shop.replyTo(review, 'No')],
    [
      'hidden for longer',
      async () => sendDecision(operator, await caseOf(operator, review), 'hide'),
    ],
    [
      'deleted and posted again',
      async () => {
        await author.delete(`/reviews/${review.id}`).expect(204);
        return author.submitReview({ id: review.visitId });
      },
    ],
  ])("can't be %s", async (_, attempt) => {
    expect(await attempt()).toBeRefused(409, 'REVIEW_HIDDEN', { hiddenUntil: expect.any(String) });
  });

  test("once deleted, isn't asked for again by the shop", async () => {
    await author.delete(`/reviews/${review.id}`);

    expect(await author.detailOf(shop)).toMatchObject({ reviewableVisitId: null });
  });

  test('once removed, no longer tells its author that it will come back', async () => {
    await decideOn(operator, review, 'remove');

    const visit = await bodyOf(author.get(`/visits/${review.visitId}`));
    expect(visit).toMatchObject({ reviewRemoved: true, reviewHiddenUntil: null });
  });

  test('stays hidden until its last day is over', async () => {
    await age.hidingOf(review, HIDDEN_MS - HOUR_MS);

    await jobs.run('unhide-reviews');

    expect(await reader.reviewsOf(shop)).toMatchObject([{ hiddenUntil: expect.any(String) }]);
  });

  test.each([
    ['by itself', () => age.hidingOf(review, HIDDEN_MS).then(() => jobs.run('unhide-reviews'))],
    ['early if the operator says so', () => decideOn(operator, review, 'unhide')],
  ])('comes back whole %s', async (_, end) => {
    await end();

    expect(await reader.reviewsOf(shop)).toMatchObject([{ text: TEXT, hiddenUntil: null }]);
    expect(await reader.detailOf(shop)).toMatchObject({ ratingAvg: 1, ratingCount: 1 });
    await guest.get(review.photoUrls[0]).expect(200);
  });
});

describe('hiding tells', () => {
  test('the author', async () => {
    const { text } = await inbox.nextMailTo(author.email);

    expect(text).toContain(`your review of ${shop.name}`);
  });

  test('the reporter', async () => {
    await jobs.finished('send-mail');

    const mails = inbox.mails.filter(({ to }) => to === shop.owner.email);
    expect(mails.at(-1).text).toContain(`You reported a review of ${shop.name}`);
  });

  test('an account with no email, by text', async () => {
    const phone = unusedPhone();
    const byPhone = stack.withToken((await bodyOf(stack.signInByPhone(phone))).token);

    await decideOn(operator, await byPhone.visitAndReview(shop), 'hide');

    expect((await inbox.nextMailTo(phone)).text).toContain('Your review is hidden for 30 days.');
  });
});
