import { customer, launch, records, screen, signInAs, signUpAs } from './support';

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

  await signUpAs(customer);

  expect(screen.getByRole('alert')).toHaveTextContent(WHOM_TO_WRITE_TO);
});
