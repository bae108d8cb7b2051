import { registerRootComponent } from 'expo';
import App from './App';
import { device } from './device';

const apiUrl = new URL(process.env.EXPO_PUBLIC_API_URL).origin;

function Hanip() {
  return <App apiUrl={apiUrl} device={device} />;
}

registerRootComponent(Hanip);
