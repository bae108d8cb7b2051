import { setControl, shopWhereIStand, useControls } from '../stand-ins/controls';
import { scriptedAlert } from '../stand-ins/fakePush';

// Stands for the phone's list of notifications: the latest alert stays here until it is tapped.
export default function AlertControls() {
  const controls = useControls();
  const shop = shopWhereIStand(controls);

  function tapAlert() {
    setControl('tappedAlert', controls.shownAlert);
    setControl('shownAlert', null);
  }

  return (
    <fieldset>
      <legend>Alerts</legend>
      <button
        disabled={!shop || controls.notifications === 'denied'}
        onClick={() => setControl('sentAlert', scriptedAlert(shop))}
      >
        Send a scripted alert
      </button>
      {controls.shownAlert && (
        <button className="alert" onClick={tapAlert}>
          {controls.shownAlert.body}
        </button>
      )}
    </fieldset>
  );
}
