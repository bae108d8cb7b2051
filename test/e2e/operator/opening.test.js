import { DEFAULT_CENTRE } from '@hanip/rules';
import { collection, feature, squareAround } from '../../../server/test/operator/geojson.js';
import { createStack } from '../../../server/test/support/stack.js';
import { OwnerCenter } from '../owner/support/owner-center.js';
import { OperatorConsole } from './support/operator-console.js';
import { expect, test } from './support/test.js';

const password = 'a long password';
const reason = 'The address and the position disagree.';

// Unlike the other tests' stack, this one has no region.
const stack = createStack();
test.beforeAll(async () => {
  await stack.prepare();
  await stack.server.start(stack.settingsWith());
});
test.afterAll(() => stack.stop());

async function becomeOperator(desk, email) {
  await stack.operator('operators', 'add', email);
  await desk.open('/set-password');
  await desk.fill({ 'Email address': email });
  await desk.button('Send code').click();
  const code = await stack.inbox.nextCodeFor(email);
  await desk.fill({ '6-digit code': code, 'New password': password });
  await desk.button('Save password').click();
  await expect(desk.announced('Your password is saved')).toBeVisible();
  await desk.signIn({ email, password }, stack.inbox);
}

async function openRegion(desk, name) {
  await desk.goTo('Regions');
  await desk.link('Import a file').click();
  await desk.chooseRegionFile(collection(feature(name, squareAround(DEFAULT_CENTRE))));
  await desk.field('name').check();
  await desk.button('Preview').click();
  await desk.button('Import…').click();
  await desk.confirm('Import');
  await expect(desk.heading('Import a file')).toBeHidden();
  await desk.link(name).click();
  await desk.button('Open…').click();
  await desk.confirm('Open the region');
  await expect(desk.row('Opened the region')).toBeVisible();
}

async function registerShop(center, email, name) {
  await center.open('/sign-up');
  await center.fill({ 'Email address': email });
  await center.button('Send code').click();
  const code = await stack.inbox.nextCodeFor(email);
  await center.fill({ '6-digit code': code, 'Your name': 'Barista', Password: password });
  await center.page.getByLabel("I agree to the owners' terms").check();
  await center.button('Create account').click();

  const Position = `${DEFAULT_CENTRE.lat}, ${DEFAULT_CENTRE.lng}`;
  await center.fill({ 'Shop name': name, Address: '1 Jong-ro, Jongno-gu', Position });
  await center.choose('Bakery');
  await center.button('Register shop').click();
  await expect(center.announced('Waiting for approval')).toBeVisible();
}

test('from an empty database, a region opens and a shop is sent back, then approved', async ({
  context,
  page,
}) => {
  test.slow();
  const desk = new OperatorConsole(page, stack.server.url);
  const center = new OwnerCenter(await context.newPage(), stack.server.url);
  await becomeOperator(desk, 'operator@example.com');
  await openRegion(desk, 'Mapo-gu');
  await registerShop(center, 'owner@example.com', 'Morning Moon');

  await desk.goTo('Shops');
  await desk.link('Morning Moon').click();
  await desk.button('Send back…').click();
  await desk.fill({ Reason: reason });
  await desk.confirm('Send back');
  await expect(center.announced(reason)).toBeVisible();

  await center.link('Edit shop details').click();
  await center.fill({ Address: '27 Wausan-ro, Mapo-gu' });
  await center.button('Save').click();
  await expect(center.announced('Waiting for approval')).toBeVisible();

  await desk.goTo('Overview');
  await desk.link('1 waiting in Shops').click();
  await desk.link('Morning Moon').click();
  await expect(desk.row('The owner changed the address')).toBeVisible();
  await desk.button('Approve').click();

  await expect(desk.row('Approved the shop')).toBeVisible();
  await expect(center.announced('Waiting for approval')).toBeHidden();
});
