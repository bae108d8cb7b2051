import { confirm } from '@hanip/mobile/device/confirm';
import { SECOND_MS } from '@hanip/rules';
import { Alert } from 'react-native';

const QUESTION = {
  title: 'Delete this review?',
  message: 'Its photos go too.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Alert, 'alert').mockReset().mockReturnValue();
});

async function pressAfter(milliseconds, label) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  const [, , buttons] = Alert.alert.mock.lastCall;
  buttons.find(({ text }) => text === label).onPress();
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s answers %s', async (label, expected) => {
  const answer = confirm(QUESTION);

  await pressAfter(SECOND_MS, label);

  expect(await answer).toBe(expected);
});

test("Android's back button answers no", async () => {
  const answer = confirm(QUESTION);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  const [, , , { onDismiss }] = Alert.alert.mock.lastCall;

  onDismiss();

  expect(await answer).toBe(false);
});

test('asks again when the answer is the second tap of a double tap', async () => {
  const answer = confirm(QUESTION);

  await pressAfter(200, 'Delete');
  await pressAfter(SECOND_MS, 'Cancel');

  expect(Alert.alert).toHaveBeenCalledTimes(2);
  expect(await answer).toBe(false);
});
