import {
  button,
  enterSignUpCode,
  fill,
  giveSignUpDetails,
  launch,
  press,
  records,
  releaseReplies,
  screen,
  signedInUser,
  tap,
  traffic,
} from './support';

const NEWCOMER = { displayName: 'Waffle Fan', email: 'new@example.com', password: 'long enough' };
const SENDING = 'POST /auth/signup/start';

beforeEach(launch);

function enterCode() {
  return enterSignUpCode(records.codes.get(NEWCOMER.email).code);
}

test('a code works though its address was typed over while it was being sent', async () => {
  traffic.hold(SENDING);
  await giveSignUpDetails(NEWCOMER);
  await fill('Email address', 'other@example.com');
  await releaseReplies();

  await enterCode();

  expect(signedInUser()).toMatchObject({ email: NEWCOMER.email });
});

test('Back from the code shows the details as they were typed', async () => {
  await giveSignUpDetails(NEWCOMER);

  await press('Back');

  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Waffle Fan');
});

test.each(['Back', 'Change email'])('%s waits while the code is being checked', async (name) => {
  await giveSignUpDetails(NEWCOMER);
  traffic.hold('POST /auth/signup/verify');
  await enterCode();

  await press(name);

  expect(button('Create account')).toBeBusy();
});

describe('the second half of a double tap', () => {
  test('on "Send code" does not fault the empty code', async () => {
    await giveSignUpDetails(NEWCOMER);

    await tap(button('Create account'));

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('on "Send code" does not ask for a new code', async () => {
    await giveSignUpDetails(NEWCOMER);

    await tap(button('Send a new code'));

    expect(traffic.to(SENDING)).toHaveLength(1);
  });

  test('on Back does not throw the details away', async () => {
    await giveSignUpDetails(NEWCOMER);
    await press('Back');

    await tap(button('Back'));

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Waffle Fan');
  });

  test.each([
    ['Send a new code', 'Send a new code'],
    ['Change email', 'Send code'],
  ])('on "%s" sends no code', async (name, nameUnderFinger) => {
    await giveSignUpDetails(NEWCOMER);
    await press(name);
    traffic.forget();

    await tap(button(nameUnderFinger));

    expect(traffic.to(SENDING)).toEqual([]);
  });
});
