import { createInterface } from 'node:readline';
import { PassThrough } from 'node:stream';
import { MINUTE_MS } from '@hanip/rules';
import concurrently from 'concurrently';
import waitOn from 'wait-on';
import { EXPO_OFFLINE_SETTINGS } from './expo-offline.mjs';
import { PROJECT_FOLDER } from './settings.mjs';
import { SetupError } from './setup-error.mjs';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
// The server logs every request, which would bury the addresses. Its warnings and errors show.
const ROUTINE_SERVER_LOG = '"level":"log"';
const SERVER_CRASH = '[nodemon] app crashed';

// Starts the programs, calls `whenAnswering` once they all answer, and returns after Ctrl-C.
// If any of them ends by itself or `whenAnswering` fails, it stops the rest and throws.
export async function runWithPrograms(settings, whenAnswering) {
  let isInterrupted = false;
  for (const signal of STOP_SIGNALS) process.on(signal, () => (isInterrupted = true));

  const outputStream = new PassThrough();
  const lines = createInterface(outputStream).on('line', (line) => {
    if (!isInterrupted && !line.includes(ROUTINE_SERVER_LOG)) console.log(line);
  });

  const { commands, result } = concurrently(listPrograms(settings), {
    cwd: PROJECT_FOLDER,
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
    outputStream,
  });
  const allEnded = Promise.allSettled([result]);
  const stopped = allEnded.then(() => {
    throw new SetupError('One of the programs stopped: its output above says why.');
  });

  try {
    await Promise.race([waitForAnswers(settings).then(whenAnswering), serverCrash(lines), stopped]);
    await stopped;
  } catch (error) {
    lines.removeAllListeners('line');
    for (const command of commands) command.kill();
    await allEnded;
    if (!isInterrupted) throw error;
  }
}

function listPrograms({ ports, urls, server }) {
  const expo = urls.phone ? { host: 'lan' } : { host: 'localhost', env: EXPO_OFFLINE_SETTINGS };
  const viteSettings = { API_URL: urls.api, VITE_SITE_URL: urls.site };
  const vite = (script, port) =>
    `npm run ${script} --silent --workspace web -- --port ${port} --strictPort --host 127.0.0.1`;
  return [
    {
      name: 'server',
      command: 'nodemon --config dev/runner/nodemon.json --no-update-notifier',
      env: server,
    },
    {
      name: 'app',
      command: `npm start --silent --workspace dev -- --port ${ports.expo} --host ${expo.host}`,
      env: { ...expo.env, EXPO_PUBLIC_DEV_SERVICES_PORT: ports.services },
    },
    {
      name: 'owner center',
      command: vite('dev', ports.ownerCenter),
      env: viteSettings,
    },
    { name: 'console', command: vite('dev:console', ports.console), env: viteSettings },
    {
      name: 'inbox',
      command: `maildev --silent --ip 127.0.0.1 --smtp ${ports.smtp} --web ${ports.inbox}`,
    },
  ];
}

function waitForAnswers({ urls }) {
  const resources = [
    `${urls.api}/health`,
    `${urls.preview}/status`,
    urls.ownerCenter,
    urls.console,
    urls.inbox,
  ];
  return waitOn({ resources, timeout: 5 * MINUTE_MS, proxy: false }).catch((error) => {
    throw new SetupError(error.message);
  });
}

// After a crash nodemon waits for an edit. That suits later work, but would hang the start.
function serverCrash(lines) {
  return new Promise((resolve, reject) => {
    lines.on('line', (line) => {
      if (!line.includes(SERVER_CRASH)) return;
      reject(new SetupError("The server didn't start: its output above says why."));
    });
  });
}
