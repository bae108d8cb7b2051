import { launchSignedIn, phone, records } from './support';

test("an Android phone's push token is registered as Android's", async () => {
  await launchSignedIn();

  const { pushToken } = records.signIns.get(phone.token);
  expect(pushToken).toEqual({ token: 'this-phone', platform: 'android' });
});
