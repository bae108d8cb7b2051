import { json } from 'node:stream/consumers';
import { expect, test } from './support/test.js';

async function decide(desk, button, action) {
  await desk.button(button).click();
  await desk.fill({ Reason: 'Asked for by mail' });
  await desk.confirm(action);
  await expect(desk.page.getByRole('dialog')).toBeHidden();
}

test('a customer is found, banned and deleted, and the ban then lifted', async ({
  allowInConsole,
  desk,
  stack,
}) => {
  allowInConsole('status of 404');
  const displayName = '<b>Bold</b> & Co';
  const { email } = await stack.signedInCustomer({ displayName });
  await desk.openAs(await stack.signedInOperator(), '/activity');

  await desk.search(email);
  await desk.row(displayName).click();
  await decide(desk, 'Ban…', 'Ban the account');
  await expect(desk.announced("They can't sign in")).toBeVisible();
  await decide(desk, 'Delete…', 'Delete the account');
  await expect(desk.announced("can't sign up again until")).toBeVisible();
  await decide(desk, 'Lift the ban…', 'Lift the ban');

  await expect(desk.row('Lifted the ban')).toBeVisible();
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

test('the owner center tells a banned owner whom to write to', async ({
  allowInConsole,
  center,
  stack,
}) => {
  allowInConsole('status of 403');
  const [owner, operator] = [await stack.signedInOwner(), await stack.signedInOperator()];
  await operator.post(`/operator/accounts/${owner.id}/ban`, { reason: 'Abuse' }).expect(204);
  const { body: company } = await operator.get('/operator/company');
  await center.open();

  await center.signIn(owner);

  await expect(center.announced('This account is banned')).toContainText(company.contactEmail);
});
