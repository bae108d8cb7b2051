import { expect, test } from './support/test.js';

function countNotes() {
  const { start } = OscillatorNode.prototype;
  window.noteCount = 0;
  OscillatorNode.prototype.start = function (time) {
    window.noteCount += 1;
    start.call(this, time);
  };
}

function countWakeLocks() {
  window.lockCount = 0;
  navigator.wakeLock.request = async () => {
    window.lockCount += 1;
    return { release: () => (window.lockCount -= 1) };
  };
}

test.describe('after a reload, the chime', () => {
  async function reloadWithChimeOn({ center, page, stack }) {
    const shop = await stack.offeringShop();
    await center.openShop(shop);
    await page.getByRole('switch', { name: 'Chime at each arrival' }).check();
    await page.reload();
    return shop;
  }

  test('asks for a tap until it gets one', async ({ center, page, stack }) => {
    const request = page.getByText('Tap the page once to allow sound.');
    await reloadWithChimeOn({ center, page, stack });
    await expect(request).toBeVisible();

    await center.heading('At the counter').click();

    await expect(request).toBeHidden();
  });

  test('rings at an arrival', async ({ center, page, stack }) => {
    await page.addInitScript(countNotes);
    const shop = await reloadWithChimeOn({ center, page, stack });
    await page.getByText('No visitors yet').click();

    await (await stack.signedInCustomer()).visit(shop);

    await expect.poll(() => page.evaluate(() => window.noteCount)).toBe(2);
  });
});

test('the screen is kept awake only during an offer', async ({ center, page, stack }) => {
  const lockCount = () => page.evaluate(() => window.lockCount);
  await page.addInitScript(countWakeLocks);
  await center.openShop(await stack.offeringShop());
  await expect.poll(lockCount).toBe(1);

  await center.button('End now').click();

  await expect.poll(lockCount).toBe(0);
});
