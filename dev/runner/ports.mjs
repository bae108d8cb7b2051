import { once } from 'node:events';
import { createServer } from 'node:net';
import { SetupError } from './setup-error.mjs';

const PORTS = [
  { name: 'api', variable: 'PORT', usual: 3000 },
  { name: 'expo', variable: 'EXPO_PORT', usual: 8081 },
  { name: 'ownerCenter', variable: 'OWNER_CENTER_PORT', usual: 5173 },
  { name: 'console', variable: 'CONSOLE_PORT', usual: 5174 },
  { name: 'inbox', variable: 'INBOX_PORT', usual: 1080 },
  { name: 'smtp', variable: 'SMTP_PORT', usual: 1025 },
  { name: 'services', variable: 'SERVICES_PORT', usual: 8088 },
];

export function readPorts() {
  return Object.fromEntries(PORTS.map((port) => [port.name, readPort(port)]));
}

function readPort({ variable, usual }) {
  const port = Number(process.env[variable] || usual);
  if (Number.isInteger(port) && port >= 1 && port <= 65535) return port;
  throw new SetupError(`${variable} must be a port number from 1 to 65535.`);
}

// Each port is held until all are tried, which also catches two settings with the same number.
export async function requireFreePorts({ host, ports }) {
  const holders = [];
  for (const { name, variable } of PORTS) {
    const holder = createServer((socket) => socket.destroy()).listen(ports[name], host);
    await once(holder, 'listening').catch((error) => {
      const problem = error.code === 'EADDRINUSE' ? 'is taken' : `can't be used (${error.code})`;
      throw new SetupError(`Port ${ports[name]} ${problem}: set ${variable} to a free one.`);
    });
    holders.push(holder);
  }
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
}
