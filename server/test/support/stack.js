import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountFixtures } from './account-fixtures.js';
import { Ageing } from './ageing.js';
import { Client } from './client.js';
import { Database } from './database.js';
import { Inbox, SMS_GATEWAY_DOMAIN } from './inbox.js';
import { Jobs } from './jobs.js';
import { MAINLAND } from './places.js';
import { Program } from './program.js';
import { Relay } from './relay.js';
import { Server } from './server.js';
import { shopFixtures } from './shop-fixtures.js';
import { signInFlows } from './sign-in-flows.js';

// The built server with a database, an inbox, a relay and a photo folder of its own. Nothing runs
// until start(), but every part exists at once, so a test file can take the ones it needs up front.
// Given the folder of another built checkout, it runs that one's server and commands.
export function createStack(extraSettings, checkout) {
  const database = new Database();
  const inbox = new Inbox();
  const relay = new Relay();
  const server = new Server(checkout);
  const servers = [server];
  const jobs = new Jobs(database);
  const guest = new Client(server);
  const scratchFolder = path.join(tmpdir(), database.name);
  const mediaFolder = path.join(scratchFolder, 'media');
  const appSecret = randomBytes(32).toString('hex');
  const accounts = accountFixtures({ database, server });
  const shops = shopFixtures({ database, signedInOwner: accounts.signedInOwner });

  function settingsWith(changes) {
    return {
      DATABASE_URL: database.url,
      APP_SECRET: appSecret,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Hanip <hello@example.com>',
      SMS_GATEWAY_DOMAIN,
      PUSH_RELAY_URL: relay.url,
      MEDIA_DIR: mediaFolder,
      PORT: '0',
      ...extraSettings,
      ...changes,
    };
  }

  // All but the server. The database is left empty, or is a copy of the one named.
  async function prepare(template, strategy) {
    await database.create(template, strategy);
    await Promise.all([inbox.start(), relay.start(), mkdir(scratchFolder)]);
  }

  async function start(template) {
    await prepare(template);
    await server.start(settingsWith());
    await shops.region(MAINLAND);
  }

  // Leaves everything as start() did, with the same server still running.
  async function empty() {
    // Or a job that the relay has left hanging would run until its time-out.
    relay.listener.closeAllConnections();
    await jobs.discardAll();
    await database.empty();
    await rm(scratchFolder, { recursive: true, maxRetries: 3 });
    await mkdir(mediaFolder, { recursive: true });
    inbox.reset();
    relay.reset();
    server.resetLog();
    await shops.region(MAINLAND);
  }

  // One more process on the same database, inbox, relay and photo folder.
  function startAnotherServer(changes) {
    const another = new Server(checkout);
    servers.push(another);
    return another.start(settingsWith(changes));
  }

  // Gives { exitCode, stdout, stderr }.
  function operator(...commandLine) {
    return new Program('operator/main.js', commandLine, settingsWith(), checkout).ended;
  }

  async function photoFiles() {
    const entries = await readdir(mediaFolder, { recursive: true, withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((file) => file.name);
  }

  // Those of the photos that still have a file once the queued removals are done.
  async function photosOnDisk(keys) {
    await jobs.finished('remove-photo-files');
    const files = await photoFiles();
    return keys.filter((key) => files.some((file) => file.includes(key)));
  }

  async function stop() {
    await Promise.all(servers.map((running) => running.stop('SIGKILL')));
    await Promise.all([inbox.stop(), relay.stop()]);
    await rm(scratchFolder, { recursive: true, force: true });
    await database.drop();
  }

  return {
    database,
    inbox,
    relay,
    server,
    scratchFolder,
    mediaFolder,
    settingsWith,
    prepare,
    start,
    empty,
    startAnotherServer,
    operator,
    photoFiles,
    photosOnDisk,
    stop,
    ...accounts,
    ...shops,
    ...signInFlows({ guest, inbox }),
    guest,
    age: new Ageing(database),
    jobs,
  };
}
