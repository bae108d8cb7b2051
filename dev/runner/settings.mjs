import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import path from 'node:path';
import { readPorts } from './ports.mjs';
import { SetupError } from './setup-error.mjs';

// Expo finds its own address with this, so the two agree. It can be required, but not imported.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

export const PROJECT_FOLDER = path.join(import.meta.dirname, '../..');
export const DATABASE_URL_EXAMPLE = 'postgres://user:password@localhost:5432/hanip_dev';

const DEFAULT_POSTGRES_URL = 'postgres://postgres@localhost:5432';
const DEFAULT_DATABASE = 'hanip_dev';
const LOOPBACK = '127.0.0.1';

export async function readSettings({ phone = false } = {}) {
  const ports = readPorts();
  const databaseUrl = readDatabaseUrl();
  const host = phone ? '0.0.0.0' : LOOPBACK;
  const address = phone ? await findNetworkAddress() : LOOPBACK;
  const urls = {
    api: `http://${LOOPBACK}:${ports.api}`,
    site: `http://${address}:${ports.api}`,
    preview: `http://${LOOPBACK}:${ports.expo}`,
    ownerCenter: `http://${LOOPBACK}:${ports.ownerCenter}/owner-center/`,
    console: `http://${LOOPBACK}:${ports.console}/operator-console/`,
    inbox: `http://${LOOPBACK}:${ports.inbox}`,
    services: `http://${LOOPBACK}:${ports.services}`,
    phone: phone ? `exp://${address}:${ports.expo}` : null,
  };
  const previewOrigins = [urls.preview, `http://localhost:${ports.expo}`];

  const server = {
    DATABASE_URL: databaseUrl.href,
    APP_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: `smtp://${LOOPBACK}:${ports.smtp}`,
    MAIL_FROM: 'Hanip <hello@example.com>',
    SMS_GATEWAY_DOMAIN: 'sms.example.com',
    PUSH_RELAY_URL: urls.services,
    MEDIA_DIR: photoFolderOf(databaseUrl),
    HOST: host,
    PORT: String(ports.api),
    CORS_ORIGINS: previewOrigins.join(','),
  };
  return { host, ports, urls, previewOrigins, server };
}

function readDatabaseUrl() {
  const url = URL.parse(process.env.DATABASE_URL?.trim() || DEFAULT_POSTGRES_URL);
  if (!['postgres:', 'postgresql:'].includes(url?.protocol)) {
    throw new SetupError(`DATABASE_URL must be an address like ${DATABASE_URL_EXAMPLE}.`);
  }
  if (url.pathname.length <= 1) url.pathname = DEFAULT_DATABASE;
  return url;
}

// Photos belong with their database, which outlives a checkout and may be shared by several.
function photoFolderOf({ pathname, port }) {
  return path.join(homedir(), '.hanip-dev', `${pathname}-${port || 5432}`);
}

async function findNetworkAddress() {
  const { address, internal } = await lanNetwork({ noDhcp: true });
  if (internal) throw new SetupError('--phone needs this computer to be on a network.');
  return address;
}
