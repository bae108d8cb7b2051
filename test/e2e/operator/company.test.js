import { bodyOf } from '../../../server/test/support/client.js';
import { expect, test } from './support/test.js';

const fingerprintOf = (byte) => Array(32).fill(byte).join(':');

test('fingerprints are saved as they are pasted, a line each', async ({ desk, stack }) => {
  const operator = await stack.signedInOperator();
  await desk.openAs(operator, '/company');

  await desk.fill({ 'Android fingerprints': `${fingerprintOf('ab')}\n${fingerprintOf('12')}\n` });
  await desk.button('Save').click();

  await expect(desk.announced('Saved')).toBeVisible();
  expect(await bodyOf(operator.get('/operator/company'))).toMatchObject({
    androidFingerprints: [fingerprintOf('AB'), fingerprintOf('12')],
  });
});

test("a save keeps a colleague's change to another field", async ({ desk, stack }) => {
  const colleague = await stack.signedInOperator();
  await desk.openAs(await stack.signedInOperator(), '/company');
  await desk.fill({ 'Company name': 'Example Co.' });
  await colleague.patch('/operator/company', { address: '27 Wausan-ro' }).expect(200);

  await desk.button('Save').click();

  await expect(desk.announced('Saved')).toBeVisible();
  await expect(desk.field('Company name')).toHaveValue('Example Co.');
  await expect(desk.field('Address')).toHaveValue('27 Wausan-ro');
});
