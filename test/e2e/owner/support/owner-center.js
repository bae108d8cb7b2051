import { openWithStorage } from '../../support/open-with-storage.js';

const TABS = ['Today', 'Quiet hours', 'Reviews', 'Results'];

// The built owner center as the real server serves it, in one tab.
export class OwnerCenter {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  open(path = '') {
    return this.page.goto(`${this.origin}/owner-center${path}`);
  }

  // Leaves the browser as the sign-in form would.
  openAs({ id, email, token }, path = '', drafts = {}) {
    const state = { token, owner: { id, email }, lastShopId: null, printedPosters: {}, drafts };
    return openWithStorage(this.page, `${this.origin}/owner-center${path}`, {
      'hanip.owner': JSON.stringify({ version: 1, state }),
    });
  }

  openShop(shop, page = '') {
    return this.openAs(shop.owner, `/shops/${shop.id}${page}`);
  }

  // Pairs the browser with the shop, and gives the counter's { id }.
  async openAsCounter(shop) {
    const { id, pairingCode } = await shop.addCounter();
    await this.open(`/pair#${pairingCode}`);
    await this.page.getByRole('button').first().click();
    await this.page.waitForURL('**/counter');
    return { id };
  }

  // News reaches a page in two ways. Each of these takes one away, before the page is opened.

  cutSocket() {
    return this.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  }

  stopPolling() {
    return this.page.addInitScript(() => {
      window.setInterval = () => 0;
    });
  }

  // The server acts on the next write to this path, but the browser never hears its reply.
  loseNextReply(path) {
    let isLost = false;
    return this.page.route(`**${path}`, async (route) => {
      if (isLost || route.request().method() === 'GET') return route.continue();
      isLost = true;
      await route.fetch();
      return route.abort('connectionreset');
    });
  }

  // Presses a dialog's button, and closes the dialog. Gives the request to `path` that the press
  // made, which has not reached the server yet.
  async pressAndClose(button, path) {
    const request = new Promise((resolve) => this.page.route(`**${path}`, resolve, { times: 1 }));
    await this.button(button).click();
    await this.button('Close').click();
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' });
    return request;
  }

  // As the browser's own setting would. The usual size is 16.
  setTextSize(pixels) {
    return this.page.evaluate(
      (size) => document.documentElement.style.setProperty('font-size', size),
      `${pixels}px`,
    );
  }

  button(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  link(name) {
    return this.page.getByRole('link', { name });
  }

  heading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true });
  }

  card(name) {
    return this.page.getByRole('article', { name }).or(this.page.getByRole('region', { name }));
  }

  // Text that a screen reader speaks when it appears.
  announced(text) {
    const liveRegions = this.page.getByRole('alert').or(this.page.getByRole('status'));
    return liveRegions.filter({ hasText: text });
  }

  async fill(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel)) await this.field(label).fill(value);
  }

  // A chip's input is hidden, so it is pressed by its label.
  async choose(...chips) {
    for (const chip of chips)
      await this.page.locator('label').getByText(chip, { exact: true }).click();
  }

  async addPhotos(...files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Add photo').click();
    await (await chooser).setFiles(files);
  }

  // Presses Print, and gives the address of the poster's picture at the moment of printing.
  async print() {
    await this.page.evaluate(() => {
      window.printed = new Promise((resolve) => {
        window.addEventListener('beforeprint', () =>
          resolve(document.querySelector('figure img').src),
        );
      });
    });
    await this.button('Print').click();
    return this.page.evaluate(() => window.printed);
  }

  confirm(action) {
    const question = this.page.getByRole('dialog', { name: /\?$/ });
    return question.getByRole('button', { name: action, exact: true }).click();
  }

  async goTo(pageName) {
    if (!TABS.includes(pageName)) await this.button('More').click();
    await this.page.getByRole('navigation').getByRole('link', { name: pageName }).click();
  }

  async signIn({ email, password }) {
    await this.fill({ 'Email address': email, Password: password });
    await this.button('Sign in').click();
  }

  async signOut() {
    await this.button('More').click();
    await this.button('Sign out').click();
  }
}
