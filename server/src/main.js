import { exitWith } from './common/errors.js';
import { readSettings } from './settings/read-settings.js';

try {
  const settings = readSettings();
  // The rest takes seconds to load, so a mistake in the settings is named first.
  const { serve } = await import('./serve.js');
  await serve(settings);
} catch (error) {
  exitWith(error);
}
