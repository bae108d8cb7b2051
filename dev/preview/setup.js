import { getControls, setControl, shopWhereIStand } from '../stand-ins/controls';
import { connectDevServices } from '../stand-ins/devServices';

// `?services=PORT` points one build of the preview at any running set of servers.
const port = new URLSearchParams(window.location.search).get('services') ?? undefined;

export const devServices = connectDevServices(window.location.hostname, port);

// Hands the shops to the controls, and puts a newcomer inside the first of them.
export async function loadSetup() {
  const setup = await devServices.getSetup();
  setControl('siteUrl', setup.apiUrl);
  setControl('shops', setup.shops);
  if (!shopWhereIStand(getControls())) setControl('shopId', setup.shops[0]?.id ?? null);
  return setup;
}
