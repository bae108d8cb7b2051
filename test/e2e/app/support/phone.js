import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@hanip/rules';
import { expect } from '@playwright/test';
import { openWithStorage } from '../../support/open-with-storage.js';

// The app in one page, and in another the preview's controls, which set the world around it.
export class Phone {
  constructor({ page, previewUrl }) {
    this.page = page;
    this.previewUrl = previewUrl;
  }

  async open(stored = {}) {
    await this.page.clock.install();
    await openWithStorage(this.page, this.previewUrl, stored);
  }

  // Opens on the map, as the phone of a customer who signed in earlier and stands in the shop.
  async openAs(customer, { at: shop }) {
    const account = { userId: customer.id, hasAgreed: true, hasSeenPermissions: true };
    await this.open({
      'dev.sessionToken': customer.token,
      'persist:hanip': JSON.stringify({
        account: JSON.stringify(account),
        _persist: JSON.stringify({ version: 2 }),
      }),
      'preview.location': JSON.stringify('precise'),
      'preview.shopId': JSON.stringify(shop.id),
    });
    await this.button('Settings').waitFor();
  }

  async signIn({ email, password }) {
    await this.fill('Email address', email);
    await this.fill('Password', password);
    await this.press('Sign in');
  }

  // The controls load the whole preview again, so they open only for a test that uses them.
  async openControls() {
    if (this.controls) return;
    this.controls = await this.page.context().newPage();
    await this.controls.goto(`${this.previewUrl}&controls`);
    // Chromium draws a page that is behind another only once a second.
    await this.page.bringToFront();
  }

  async set(control, option) {
    await this.openControls();
    await this.controls.getByLabel(control, { exact: true }).selectOption(option);
  }

  async tapAlert(message) {
    await this.openControls();
    await this.controls.getByRole('button', { name: message }).click();
  }

  // Screens stay in the page while others cover them, so these look only at what shows.

  text(text) {
    return this.page.getByText(text, { exact: true }).visible();
  }

  part(testId) {
    return this.page.getByTestId(testId).visible();
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  pinOf(shop) {
    return this.button(`${shop.name}, ${shop.menuItem.name}`);
  }

  fill(label, value) {
    return this.page.getByLabel(label, { exact: true }).visible().fill(value);
  }

  press(name) {
    return this.button(name).click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  // A negative distance drags to the left.
  async drag({ x, y }, distance) {
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 10 });
    await this.page.mouse.up();
  }

  // These two move the map by most of a screen, about 800 m.

  panEast() {
    return this.drag({ x: 360, y: 220 }, -330);
  }

  panWest() {
    return this.drag({ x: 30, y: 220 }, 330);
  }

  // A clock can be paused only at a time to come.
  async pauseClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5 * SECOND_MS);
  }

  // Half of the second is the app's. It passes on the app's own clock, which stands still otherwise,
  // so a slow computer can't fail this, and a periodic refetch can't pass it. The other half is for
  // the server's reply, which the bench times. Here it fails only once a phone would have given up.
  async expectWithinASecond(action, locator) {
    const { clock } = this.page;
    await this.pauseClock();
    await action();
    await clock.runFor(SECOND_MS / 2);

    await expect(async () => {
      await clock.runFor(0);
      expect(await locator.isVisible(), `${locator} shows`).toBe(true);
    }).toPass({ timeout: REQUEST_TIMEOUT_MS });
  }
}
