import { io } from 'socket.io-client';
import { bboxAround } from './places.js';
import { waitFor } from './wait-for.js';

// A socket that keeps what it hears. It never reconnects, so it ends with its server.
export class LiveConnection {
  events = [];

  constructor(url, token) {
    this.socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.socket.onAny((name, details) => this.events.push({ name, ...details }));
    this.socket.on('disconnect', (reason) => (this.closeReason = reason));
    this.opened = new Promise((resolve, reject) => {
      this.socket.once('connect', () => resolve(this)).once('connect_error', reject);
    });
  }

  watchMapAround(centre) {
    return this.socket.emitWithAck('map:watch', { bbox: bboxAround(centre) });
  }

  hears(name) {
    return waitFor(`the event ${name}`, () => this.events.find((event) => event.name === name));
  }

  firstEvent() {
    return waitFor('an event', () => this.events[0]);
  }

  // A socket keeps its order, so whatever the server has sent arrives before this refusal does.
  async eventsSoFar() {
    await this.socket.emitWithAck('map:watch', {});
    return this.events;
  }

  // Gives socket.io's reason, such as 'io server disconnect'.
  closed() {
    return waitFor('the socket to close', () => this.closeReason);
  }
}
