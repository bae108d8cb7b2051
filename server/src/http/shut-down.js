import { REQUEST_TIMEOUT_MS } from '@hanip/rules';

// Jobs stop first, since they send events through the app's sockets.
export async function shutDownOnSignal(app, worker) {
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  // Calls in flight get as long to finish as their callers will wait. Then they are cut, or one
  // stalled upload would keep the process alive.
  setInterval(() => app.getHttpServer().closeAllConnections(), REQUEST_TIMEOUT_MS);
  await worker.close();
  await app.close();
  process.exit(0);
}
