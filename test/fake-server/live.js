import { DAY_MS, mapWatchSchema } from '@hanip/rules';
import { Server } from 'socket.io';

// The socket.io endpoint. It says nothing by itself: a test changes the records, then announces.
export class Live {
  // No heartbeat to speak of, since a test's clock can jump past the time allowed for an answer.
  io = new Server({ transports: ['websocket'], serveClient: false, pingInterval: DAY_MS });
  isUp = true;

  constructor(records) {
    this.io.use((socket, next) => {
      if (!this.isUp) return socket.conn.close();
      const isSignedIn = records.signIns.has(socket.handshake.auth.token);
      return next(isSignedIn ? undefined : new Error('UNAUTHORIZED'));
    });

    this.io.on('connection', (socket) => {
      socket.on('map:watch', (message, acknowledge) => {
        socket.data.watchedBox = mapWatchSchema.parse(message).bbox;
        acknowledge?.({ ok: true });
      });
    });
  }

  // Each is { watchedBox }.
  async connections() {
    const sockets = await this.io.fetchSockets();
    return sockets.map((socket) => socket.data);
  }

  announce(event) {
    this.io.emit(event);
  }

  announceOfferOf({ id: shopId, lat, lng }) {
    this.io.emit('offers:changed', { shopId, lat, lng });
  }

  // Connections are cut, and so are new ones until comeUp().
  goDown() {
    this.isUp = false;
    this.io.of('/').sockets.forEach((socket) => socket.conn.close());
  }

  comeUp() {
    this.isUp = true;
  }

  // As the real server does when a token ends.
  dismissAll() {
    this.io.disconnectSockets(true);
  }
}
