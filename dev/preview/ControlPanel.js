import { useEffect } from 'react';
import { setControl, shopWhereIStand, useControls } from '../stand-ins/controls';
import AlertControls from './AlertControls';
import LinkControls from './LinkControls';
import { loadSetup } from './setup';

const REFRESH_SHOPS_MS = 3000;

const DISTANCES = { inside: 'At the shop', far: '500 m away' };
const SIGNALS = { good: 'Good', weak: 'Weak', none: 'None' };
const CODES = {
  own: 'The shop where I stand',
  window: 'Its window poster',
  none: 'No code',
  foreign: 'Not a Hanip code',
};
const NETWORKS = { online: 'Online', offline: 'Offline' };
const ANSWERS = { granted: 'Allowed', denied: 'Denied' };
const CAMERA_ANSWERS = { undetermined: 'Not asked yet', ...ANSWERS };
const LOCATION_ANSWERS = {
  undetermined: 'Not asked yet',
  precise: 'Allowed',
  approximate: 'Approximate',
  denied: 'Denied',
  servicesOff: 'Services off',
};

export default function ControlPanel({ customer }) {
  const controls = useControls();
  const shop = shopWhereIStand(controls);
  const shopNames = Object.fromEntries(controls.shops.map(({ id, name }) => [id, name]));

  // Owners add shops, start offers and change their codes while the preview is open.
  useEffect(() => {
    const timer = setInterval(() => loadSetup().catch(console.info), REFRESH_SHOPS_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div className="controls">
      <h1>Collect a free item</h1>
      <ol>
        <li>
          Sign in as <code>{customer.email}</code> with <code>{customer.password}</code>
        </li>
        <li>
          You stand at <b>{shop?.name}</b>.
          {!shop?.serviceItemName && ' It has no offer now, so first choose another below.'}
        </li>
        <li>
          Press <b>Scan</b>. Its code is already in front of the camera.
        </li>
      </ol>

      <fieldset>
        <legend>Surroundings</legend>
        <Choice name="shopId" label="Where I stand" options={shopNames} />
        <Choice name="distance" label="Distance" options={DISTANCES} />
        <Choice name="signal" label="GPS signal" options={SIGNALS} />
        <Choice name="code" label="QR code in view" options={{ ...CODES, ...shopNames }} />
        <Choice name="network" label="Network" options={NETWORKS} />
      </fieldset>

      <fieldset>
        <legend>Permissions</legend>
        <Choice name="location" label="Location" options={LOCATION_ANSWERS} />
        <Choice name="camera" label="Camera" options={CAMERA_ANSWERS} />
        <Choice name="notifications" label="Notifications" options={ANSWERS} />
      </fieldset>

      <AlertControls />
      <LinkControls />
    </div>
  );
}

function Choice({ name, label, options }) {
  const controls = useControls();

  return (
    <div className="choice">
      <label htmlFor={name}>{label}</label>
      <select
        id={name}
        value={controls[name] ?? ''}
        onChange={(event) => setControl(name, event.target.value)}
      >
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
