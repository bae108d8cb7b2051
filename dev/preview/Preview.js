import App from '@hanip/mobile/App';
import { useEffect, useState } from 'react';
import { openBrowserDevice } from '../stand-ins/browserDevice';
import ControlPanel from './ControlPanel';
import { devServices, loadSetup } from './setup';
import './preview.css';

const isWide = window.innerWidth >= 700;
const wantsControlsAlone = new URLSearchParams(window.location.search).has('controls');

// Dialogs and measurements take the whole window for the phone's screen. So a narrow window shows
// the app alone, and a wide one shows this same page in a narrow frame, beside the controls.
export default function Preview() {
  const [setup, setSetup] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    loadSetup().then(setSetup, setError);
  }, []);

  if (error) {
    return (
      <p className="notice" role="alert">
        The preview cannot reach its servers ({error.message}). Start it with{' '}
        <code>npm run dev</code>, then reload.
      </p>
    );
  }
  if (!setup) return null;
  if (!isWide && !wantsControlsAlone) return <BrowserApp apiUrl={setup.apiUrl} />;

  return (
    <main className="desk">
      {!wantsControlsAlone && <iframe title="Hanip" src={frameAddress()} />}
      <ControlPanel customer={setup.customer} />
    </main>
  );
}

function BrowserApp({ apiUrl }) {
  const [device, setDevice] = useState(null);

  useEffect(() => {
    openBrowserDevice(devServices).then(setDevice);
  }, []);

  return device && <App apiUrl={apiUrl} device={device} />;
}

// Browsers refuse a frame whose address is exactly that of its page.
function frameAddress() {
  const address = new URL(window.location.href);
  address.searchParams.set('framed', '');
  return address.href;
}
