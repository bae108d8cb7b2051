import { regionCheckSchema } from '@hanip/rules';
import { Command } from 'commander';
import { SetupError } from './setup-error.mjs';

export function readOptions() {
  const options = new Command('npm run dev --')
    .description('Runs all of Hanip on this computer, with demo data.')
    .option('--phone', 'let phones on the same network open the app and reach the server')
    .option('--shop-at <position...>', 'place a demo shop at a latitude and longitude')
    .option('--reset', "erase the demo's data, and yours with it, and seed it afresh")
    .parse()
    .opts();

  return { ...options, shopAt: options.shopAt && readPosition(options.shopAt.join(' ')) };
}

function readPosition(text) {
  const [lat, lng, ...rest] = text.split(/[\s,()]+/).filter(Boolean);
  const { data: position } = regionCheckSchema.safeParse({ lat, lng });
  if (position && rest.length === 0) return position;
  throw new SetupError('--shop-at takes a latitude and then a longitude, like 51.5074,-0.1278.');
}
