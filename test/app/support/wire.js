import { subscribe, unsubscribe } from 'node:diagnostics_channel';

// The app and the fake server share this process, so both ends of every connection can be seen.
const clientEnds = new Set();
const serverEnds = new Set();
let closedCount = 0;

function follow(channel, ends) {
  function add({ socket }) {
    ends.add(socket);
    // A socket's own timeout runs on the real clock, which a slow machine would trip.
    jest.spyOn(socket, 'setTimeout').mockReturnThis();
    socket.once('close', () => {
      ends.delete(socket);
      closedCount += 1;
    });
  }
  beforeAll(() => subscribe(channel, add));
  afterAll(() => unsubscribe(channel, add));
}

follow('net.client.socket', clientEnds);
follow('net.server.socket', serverEnds);

function total(counter) {
  return [...clientEnds, ...serverEnds].reduce((bytes, socket) => bytes + socket[counter], 0);
}

// No connection is half open, and every byte that was written has been read.
export function isWireQuiet() {
  return clientEnds.size === serverEnds.size && total('bytesWritten') === total('bytesRead');
}

// Differs after any traffic.
export function wireMark() {
  return `${closedCount} closed, ${total('bytesRead')} bytes`;
}

export function failConnections(code) {
  clientEnds.forEach((socket) => socket.destroy(Object.assign(new Error(code), { code })));
}
