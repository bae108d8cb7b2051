import { json } from 'node:stream/consumers';
import { expect, test } from './support/test.js';

async function decide(desk, button, action) {
  await desk.button(button).click();
  await desk.fill({ Reason: 'Asked for by mail' });
  await desk.confirm(action);
  await expect(desk.page.getByRole('dialog')).toBeHidden();
}

async function openBannedCustomer({ desk, stack }) {
  const [{ id }, operator] = [await stack.signedInCustomer(), await stack.signedInOperator()];
  await operator.post(`/operator/accounts/${id}/ban`, { reason: 'Abuse' }).expect(204);
  await desk.openAs(operator, `/accounts/${id}`);
}

test('an account is found by its email', async ({ desk, stack }) => {
  const { email } = await stack.signedInCustomer({ displayName: 'Night owl' });
  await desk.openAs(await stack.signedInOperator(), '/company');

  await desk.search(email);
  await desk.link('Night owl').click();

  await expect(desk.card('Night owl')).toContainText(email);
});

test('a banned account says that it cannot sign in', async ({ desk, stack }) => {
  const { id } = await stack.signedInCustomer();
  await desk.openAs(await stack.signedInOperator(), `/accounts/${id}`);

  await decide(desk, 'Ban…', 'Ban the account');

  await expect(desk.announced("They can't sign in")).toBeVisible();
});

test('a slow ban is announced as a ban, though "Delete…" was opened since', async ({
  desk,
  stack,
}) => {
  const { id } = await stack.signedInCustomer();
  await desk.openAs(await stack.signedInOperator(), `/accounts/${id}`);
  await desk.button('Ban…').click();
  await desk.fill({ Reason: 'Abuse' });
  const request = await desk.pressAndClose('Ban the account', `/accounts/${id}/ban`);
  await desk.button('Delete…').click();

  await request.continue();

  await expect(desk.announced('The account is')).toHaveText('The account is banned.');
});

test("a long name scrolls out of the reason's way in a low window", async ({
  desk,
  page,
  stack,
}) => {
  const displayName = '한입가득'.repeat(5);
  const { id } = await stack.signedInCustomer({ displayName });
  await page.setViewportSize({ width: 360, height: 400 });
  await desk.openAs(await stack.signedInOperator(), `/accounts/${id}`);
  await desk.setTextSize(22);
  await desk.button('Ban…').click();

  await desk.button('Ban the account').scrollIntoViewIfNeeded();

  await expect(desk.heading(`Ban ${displayName}?`)).toBeAttached();
  await expect(desk.heading(`Ban ${displayName}?`)).not.toBeInViewport();
});

test('a deleted account still shows its ban', async ({ allowInConsole, desk, stack }) => {
  allowInConsole('status of 404');
  await openBannedCustomer({ desk, stack });

  await decide(desk, 'Delete…', 'Delete the account');

  await expect(desk.announced("can't sign up again until")).toBeVisible();
});

test('a lifted ban leaves the account', async ({ desk, stack }) => {
  await openBannedCustomer({ desk, stack });

  await decide(desk, 'Lift the ban…', 'Lift the ban');

  await expect(desk.row('Lifted the ban')).toBeVisible();
  await expect(desk.announced("They can't sign in")).toBeHidden();
});

test("an account's data is saved as a file", async ({ desk, page, stack }) => {
  const { id, email } = await stack.signedInCustomer();
  await desk.openAs(await stack.signedInOperator(), `/accounts/${id}`);
  const saving = page.waitForEvent('download');

  await desk.button('Export data').click();

  const download = await saving;
  expect(download.suggestedFilename()).toBe(`hanip-${id}.json`);
  expect(await json(await download.createReadStream())).toMatchObject({ account: { email } });
});
