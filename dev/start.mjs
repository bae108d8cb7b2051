import { execSync } from 'node:child_process';
import { TEST_CUSTOMER } from './demo/data/people.mjs';
import { prepareDemo } from './demo/prepare-demo.mjs';
import { refuseRealData } from './demo/seed-once.mjs';
import { openDatabase } from './runner/database.mjs';
import { readOptions } from './runner/options.mjs';
import { requireFreePorts } from './runner/ports.mjs';
import { runWithPrograms } from './runner/programs.mjs';
import { PROJECT_FOLDER, readSettings } from './runner/settings.mjs';
import { exitWith } from './runner/setup-error.mjs';
import { printSummary } from './runner/summary.mjs';
import { startDevServices } from './services/dev-services.mjs';

async function start() {
  const { phone, shopAt, reset } = readOptions();
  const settings = await readSettings({ phone });
  await requireFreePorts(settings);

  const database = await openDatabase(settings.server.DATABASE_URL);
  await refuseRealData(database);

  // The public pages link to the server's own copy of the owner center, not to Vite's.
  execSync('npm run build:owner-center --silent --workspace web -- --logLevel error', {
    cwd: PROJECT_FOLDER,
  });

  await startDevServices({
    host: settings.host,
    port: settings.ports.services,
    origins: settings.previewOrigins,
    database,
    getApiPort: () => settings.ports.api,
    customer: TEST_CUSTOMER,
  });

  await runWithPrograms(settings, async () => {
    const { nearbyShop } = await prepareDemo({ settings, database }, { shopAt, reset });
    await printSummary(settings, nearbyShop);
  });
  process.exit(0);
}

await start().catch(exitWith);
