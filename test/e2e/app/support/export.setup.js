import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { test as setup } from '@playwright/test';
import { EXPO_OFFLINE_SETTINGS } from '../../../../dev/runner/expo-offline.mjs';
import { DEV_FOLDER } from './preview-site.js';

// A development build, because only that one has React's warnings.
setup('export the preview', async () => {
  await promisify(exec)('npm run export-preview -- --dev --no-minify', {
    cwd: DEV_FOLDER,
    env: { ...process.env, ...EXPO_OFFLINE_SETTINGS },
  });
});
