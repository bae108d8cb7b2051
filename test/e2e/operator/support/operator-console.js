import { MINUTE_MS, OPERATOR_IDLE_MINUTES, timeAfter } from '@hanip/rules';
import { collection, feature, squareAround } from '../../../../server/test/operator/geojson.js';
import { OwnerCenter } from '../../owner/support/owner-center.js';
import { openWithStorage } from '../../support/open-with-storage.js';

// The built console, in one tab. It is made of the owner center's parts, so they are found alike.
export class OperatorConsole extends OwnerCenter {
  open(path = '') {
    return this.page.goto(`${this.origin}/operator-console${path}`);
  }

  // Leaves the browser as signing in would.
  openAs({ id, email, token }, path = '') {
    const idleDeadline = timeAfter(new Date(), OPERATOR_IDLE_MINUTES * MINUTE_MS);
    const state = { token, operator: { id, email }, idleDeadline, drafts: {} };
    return openWithStorage(this.page, `${this.origin}/operator-console${path}`, {
      'hanip.operator': JSON.stringify({ version: 1, state }),
    });
  }

  goTo(pageName) {
    return this.page.getByRole('navigation').getByRole('link', { name: pageName }).click();
  }

  row(text) {
    return this.page.getByRole('listitem').filter({ hasText: text });
  }

  async search(text) {
    await this.page.getByRole('searchbox').fill(text);
    await this.page.keyboard.press('Enter');
  }

  async chooseRegionFile(content) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.button('Choose a file').click();
    const file = { name: 'regions.geojson', mimeType: 'application/geo+json' };
    await (await chooser).setFiles({ ...file, buffer: Buffer.from(content) });
  }

  // Goes from Regions to the preview of a file that holds this one region.
  async previewRegion(name, centre) {
    const region = { ...feature('', squareAround(centre)), properties: { district: name } };
    await this.link('Import a file').click();
    await this.chooseRegionFile(collection(region));
    await this.field('district').check();
    await this.button('Preview').click();
  }

  async signIn({ email, password }, inbox) {
    await this.fill({ 'Email address': email, Password: password });
    await this.button('Continue').click();
    await this.fill({ '6-digit code': await inbox.nextCodeFor(email) });
    await this.button('Sign in').click();
  }

  signOut() {
    return this.button('Sign out').click();
  }
}
