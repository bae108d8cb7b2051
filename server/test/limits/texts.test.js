import { DAY_MS } from '@hanip/rules';
import { beforeEach, describe, expect, test } from 'vitest';
import { unusedEmail, unusedPhone } from '../support/account-fixtures.js';
import { inTurn } from '../support/parallel.js';
import { stackForThisFile } from '../support/vitest.js';

const { age, guest } = stackForThisFile({ TEXTS_PER_DAY: '3', TEXTS_ABROAD_PER_DAY: '1' });

beforeEach(() => age.rateLimits(DAY_MS));

describe("the day's texts", () => {
  const text = (phone = unusedPhone()) => guest.post('/auth/phone/start', { phone });

  test('end at TEXTS_PER_DAY', async () => {
    await inTurn(3, () => text().expect(204));

    expect(await text()).toBeRefused(429, 'RATE_LIMITED', { reason: 'dailyTexts' });
  });

  test('end at TEXTS_ABROAD_PER_DAY for foreign numbers only', async () => {
    await text('+12025550142').expect(204);

    const [abroad, korean] = [await text('+12025550143'), await text()];

    expect([abroad.status, korean.status]).toEqual([429, 204]);
  });

  test("don't hold up mail", async () => {
    await inTurn(3, () => text().expect(204));

    const reply = await guest.post('/auth/reset/start', { email: unusedEmail() });

    expect(reply.status).toBe(204);
  });
});
