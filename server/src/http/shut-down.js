import { REQUEST_TIMEOUT_MS } from '@hanip/rules';

const SIGNALS = ['SIGINT', 'SIGTERM'];

// Calls in flight get as long to finish as their callers will wait. Then they are cut, or one
// stalled upload would keep the process alive.
export function shutDownOnSignals(app) {
  app.enableShutdownHooks(SIGNALS, { useProcessExit: true });

  const cutConnections = () => app.getHttpServer().closeAllConnections();
  for (const signal of SIGNALS) {
    process.once(signal, () => setInterval(cutConnections, REQUEST_TIMEOUT_MS));
  }
}
