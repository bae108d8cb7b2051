import App from '@hanip/mobile/App';
import { device as phone } from '@hanip/mobile/device';
import Constants from 'expo-constants';
import { Suspense, use } from 'react';
import { DevSettings } from 'react-native';
import { connectDevServices } from './stand-ins/devServices';
import { createFakePush, scriptedAlert } from './stand-ins/fakePush';

// The phone loaded this code from the computer that also runs the servers.
const [host] = Constants.expoConfig.hostUri.split(':');
const devServices = connectDevServices(host);
const setup = devServices.getSetup();

const fakePush = createFakePush({ devServices, network: phone.network });
const device = { ...phone, push: fakePush.service };

DevSettings.addMenuItem('Send a scripted alert', async () => {
  const { shops } = await devServices.getSetup();
  fakePush.deliver(scriptedAlert(shops[0]));
});

export default function PhoneApp() {
  return (
    <Suspense>
      <ConnectedApp />
    </Suspense>
  );
}

function ConnectedApp() {
  return <App apiUrl={use(setup).apiUrl} device={device} />;
}
