import { once } from 'node:events';
import { connect, createServer } from 'node:net';

// Stands between the server and something it depends on, and fails in the ways a network does.
export class TcpProxy {
  sockets = new Set();
  silenced = [];
  accept = this.forward;

  // Its own url is the target's, with another host and port.
  async start(targetUrl, defaultPort) {
    const url = new URL(targetUrl);
    this.target = { host: url.hostname, port: url.port || defaultPort };
    this.listener = createServer({ allowHalfOpen: true, noDelay: true }, (caller) => {
      this.accept(this.track(caller));
    });
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');

    url.host = `127.0.0.1:${this.listener.address().port}`;
    this.url = url.href;
  }

  forward(caller) {
    const target = this.track(connect({ ...this.target, allowHalfOpen: true, noDelay: true }));
    caller.pipe(target).pipe(caller);
  }

  track(socket) {
    this.sockets.add(socket);
    return socket
      .on('error', () => socket.destroy())
      .on('close', () => this.sockets.delete(socket));
  }

  // As when the far end crashes: both sides know at once.
  drop() {
    this.accept = (caller) => caller.resetAndDestroy();
    for (const socket of this.sockets) socket.destroy();
  }

  // As when a cable is pulled: nothing gets through, not even word that one side has hung up.
  silence() {
    this.accept = (caller) => this.silenced.push(caller.resume());
    for (const socket of this.sockets) socket.unpipe().resume();
    this.silenced.push(...this.sockets);
  }

  // New connections get through. Silenced ones stay silent, as they do after a failover.
  restore() {
    this.accept = this.forward;
  }

  // Also closes the silenced ones, so that the next test doesn't meet them.
  mend() {
    this.restore();
    for (const socket of this.silenced.splice(0)) socket.destroy();
  }

  // From here on, connections are refused.
  async stop() {
    if (!this.listener?.listening) return;
    this.drop();
    await once(this.listener.close(), 'close');
  }
}
