// In each of these the server makes a change, and its reply never reaches the phone.
import {
  answerQuestion,
  customer,
  fill,
  launchAtSettings,
  press,
  records,
  screen,
  traffic,
} from './support';

test('Settings shows a name that was saved', async () => {
  await launchAtSettings();
  await press('Change name');
  await fill('Display name', 'Waffle Fan');
  traffic.drop('PATCH /me');

  await press('Save');
  await press('Cancel');

  expect(screen.getByText('Waffle Fan')).toBeOnTheScreen();
});

test('the switch shows alerts that were turned on', async () => {
  customer.notifyEnabled = false;
  await launchAtSettings();
  traffic.drop('PATCH /me');

  await press('Bookmark alerts', 'switch');

  expect(screen.getByRole('switch', { name: 'Bookmark alerts' })).toBeChecked();
});

test('an author who was unhidden leaves the list', async () => {
  customer.hiddenAuthors.add(records.addUser({ displayName: 'Waffle Fan' }));
  await launchAtSettings();
  await press('Hidden reviewers');
  await press('Unhide Waffle Fan');
  traffic.drop('DELETE /hidden-authors/:id');

  await answerQuestion('Unhide');

  expect(screen.getByText("You haven't hidden anyone")).toBeOnTheScreen();
});
