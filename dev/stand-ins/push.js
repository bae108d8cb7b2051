import { getControls, setControl, takeEach } from './controls';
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
