import { customer, fill, launch, press, records, screen, signInAs } from './support';

const WHOM_TO_WRITE_TO = /^This account is banned .* write to help@example\.com\.$/;

test('a banned customer who signs in is told whom to write to', async () => {
  records.ban(customer);
  await launch();

  await signInAs(customer);

  expect(screen.getByRole('alert')).toHaveTextContent(WHOM_TO_WRITE_TO);
});

test('a banned customer who signs up again is told once the code is entered', async () => {
  records.ban(customer);
  await launch();
  await press('Create an account');
  await fill('Display name', 'Waffle Fan');
  await fill('Email address', customer.email);
  await fill('Password', 'long enough');
  await press('Send code');

  await fill('6-digit code', records.codes.get(customer.email).code);
  await press('Create account');

  expect(screen.getByRole('alert')).toHaveTextContent(WHOM_TO_WRITE_TO);
});
