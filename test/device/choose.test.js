import { choose } from '@hanip/mobile/device/choose';
import { ActionSheetIOS, Alert, Platform } from 'react-native';

const ask = (...labels) => choose({ title: 'Get directions', labels, cancelLabel: 'Cancel' });

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Kakao', 1],
  ['Cancel', null],
])("on iOS, the action sheet's %s gives %s", async (label, answer) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onPress) => onPress(options.indexOf(label)));

  expect(await ask('Naver', 'Kakao')).toBe(answer);
});

describe('on Android', () => {
  const buttons = () => Alert.alert.mock.lastCall[2];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  });

  test.each([
    ['Kakao', 1],
    ['Cancel', null],
  ])("the alert's %s gives %s", async (label, answer) => {
    const choice = ask('Naver', 'Kakao');

    buttons()
      .find(({ text }) => text === label)
      .onPress();

    expect(await choice).toBe(answer);
  });

  test("three choices take all three of the alert's buttons", () => {
    ask('Naver', 'Kakao', 'Other');

    expect(buttons().map(({ text }) => text)).toEqual(['Naver', 'Kakao', 'Other']);
  });

  test('dismissing the alert cancels', async () => {
    const choice = ask('Naver', 'Kakao', 'Other');

    Alert.alert.mock.lastCall[3].onDismiss();

    expect(await choice).toBeNull();
  });
});
