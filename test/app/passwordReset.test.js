import { customer, fill, launch, press, records, screen, signedInUser } from './support';

beforeEach(async () => {
  await launch();
  await fill('Email address', customer.email);
  await press('Forgot password?');
});

test('starts from the email already typed', () => {
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(customer.email);
});

test('signs in under the new password', async () => {
  await press('Send code');
  await fill('6-digit code', records.codes.get(customer.email).code);
  await fill('New password', 'a new password');

  await press('Save and sign in');

  expect(signedInUser()).toMatchObject({ id: customer.id, password: 'a new password' });
});
