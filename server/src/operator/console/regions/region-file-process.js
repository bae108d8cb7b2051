// Does one step on an uploaded region file, and ends. region-upload.js starts it.
import { once } from 'node:events';
import { AppError } from '../../../common/errors.js';
import { readProperties } from '../../../regions/region-file.js';

async function run(task) {
  if (task.step === 'properties') return { result: await readProperties(task.file) };

  // The other steps need the whole server's code, which takes seconds to load.
  const { previewOrImport } = await import('./import-steps.js');
  return previewOrImport(task);
}

const [task] = await once(process, 'message');
try {
  process.send(await run(task));
} catch (error) {
  const { code, message, details, stack } = error;
  process.send(error instanceof AppError ? { refusal: { code, message, details } } : { stack });
}
