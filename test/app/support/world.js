// Each test gets a new fake server with one customer on it, and a new phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { FakeServer } from '../../fake-server';
import { Phone, pictureIn } from './phone';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

export let server, records, traffic, live, customer, phone;

beforeEach(async () => {
  jest.clearAllMocks();
  server = new FakeServer();
  ({ records, traffic, live } = server);
  customer = records.addUser({ displayName: 'Bagel Fan' });
  await server.start();

  phone = new Phone();
  getLocales.mockImplementation(() => [{ languageCode: phone.language }]);
  AppState.addEventListener.mockImplementation((event, handler) => ({
    remove: phone.follow(`appState:${event}`, handler),
  }));
  await AsyncStorage.clear();
});

afterEach(() => server.stop());

// Whom the server takes the phone's token for, if anyone.
export function signedInUser() {
  return records.signIns.get(phone.token)?.user;
}

// All that the app keeps outside the secure store, as one text.
export async function ordinaryStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

// The server's reviews, each with the pictures that were uploaded for it.
export function savedReviews() {
  return records.reviews.map(({ stars, text, photoKeys }) => {
    const pictures = photoKeys.map((key) => pictureIn(records.photos.get(key).bytes));
    return { stars, text, pictures };
  });
}
