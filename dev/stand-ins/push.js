import { getControls, setControl, watchControls } from './controls';
import { createFakePush } from './fakePush';
import { network } from './network';

// The fake PushService, wired to the preview's controls.
export function connectPush(devServices) {
  const { service, deliver, tap } = createFakePush({ devServices, network });

  service.onReceive((alert) => setControl('shownAlert', alert));
  takeEach('sentAlert', deliver);
  takeEach('tappedAlert', tap);

  return {
    ...service,
    register: async () => (getControls().notifications === 'denied' ? null : service.register()),
    dismissAll: async () => setControl('shownAlert', null),
  };
}

function takeEach(name, handler) {
  watchControls(
    (controls) => controls[name],
    (alert) => {
      if (!alert) return;
      setControl(name, null);
      handler(alert);
    },
  );
}
