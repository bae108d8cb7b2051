import {
  button,
  fill,
  launch,
  press,
  records,
  releaseReplies,
  screen,
  signedInUser,
  tap,
  traffic,
} from './support';

const EMAIL = 'new@example.com';
const SENDING = 'POST /auth/signup/start';

beforeEach(async () => {
  await launch();
  await press('Create an account');
  await fill('Display name', 'Waffle Fan');
  await fill('Email address', EMAIL);
  await fill('Password', 'long enough');
});

async function enterCode() {
  await fill('6-digit code', records.codes.get(EMAIL).code);
  await press('Create account');
}

test('a code works though its address was typed over while it was being sent', async () => {
  traffic.hold(SENDING);
  await press('Send code');
  await fill('Email address', 'other@example.com');
  await releaseReplies();

  await enterCode();

  expect(signedInUser()).toMatchObject({ email: EMAIL });
});

test('Back from the code shows the details as they were typed', async () => {
  await press('Send code');

  await press('Back');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Waffle Fan');
});

test.each(['Back', 'Change email'])('%s waits while the code is being checked', async (name) => {
  await press('Send code');
  traffic.hold('POST /auth/signup/verify');
  await enterCode();

  await press(name);

  expect(button('Create account')).toBeBusy();
});

describe('the second half of a double tap', () => {
  test('on "Send code" does not fault the empty code', async () => {
    await press('Send code');

    await tap(button('Create account'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('on "Send code" does not ask for a new code', async () => {
    await press('Send code');

    await tap(button('Send a new code'));

    expect(traffic.to(SENDING)).toHaveLength(1);
  });

  test.each([
    ['Send a new code', 'Send a new code'],
    ['Change email', 'Send code'],
  ])('on "%s" sends no code', async (name, nameUnderFinger) => {
    await press('Send code');
    await press(name);
    traffic.forget();

    await tap(button(nameUnderFinger));

    expect(traffic.to(SENDING)).toEqual([]);
  });
});
