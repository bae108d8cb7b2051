import App from '@hanip/mobile/App';
import createStore from '@hanip/mobile/redux/store';
import { permissionsSeen, signedIn } from '@hanip/mobile/redux/slices/account.slice';
import { SECOND_MS } from '@hanip/rules';
import { render, screen } from '@testing-library/react-native';
import { persistStore } from 'redux-persist';
import { passTime, settle } from './clock';
import { customer, phone, records, server } from './world';

// Opens the app with whatever the phone holds, which at first is nothing.
export async function launch() {
  render(<App apiUrl={server.url} device={phone.device} />);
  await settle();
}

// Leaves on the phone what an earlier sign-in would have.
export async function rememberSignIn() {
  phone.token = records.signIn(customer);
  const store = createStore();
  persistStore(store);
  await settle();
  store.dispatch(signedIn({ id: customer.id, hasAgreed: customer.hasAgreed }));
  store.dispatch(permissionsSeen());
  await settle();
}

export async function launchSignedIn() {
  await rememberSignIn();
  await launch();
}

// The last map is written at most once a second.
export async function quit() {
  await passTime(SECOND_MS);
  screen.unmount();
  await settle();
}

export async function restart() {
  await quit();
  await launch();
}
