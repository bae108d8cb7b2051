import { Command } from 'commander';
import { readRegionFile } from '../regions/region-file.js';
import { RegionsService } from '../regions/regions.service.js';
import { CoverageService } from '../offers/coverage.service.js';
import { printLine, printTable } from './terminal.js';
import { withService } from './with-service.js';

export const regionsCommand = new Command('regions').description('choose where Hanip is available');

regionsCommand
  .command('import')
  .description('add regions, closed, from a file, and reshape the ones already known')
  .argument('<file>', 'GeoJSON in longitude and latitude')
  .option('--name-property <key>', 'the property that names a region', 'name')
  .action(async (file, { nameProperty }) => {
    const regions = await readRegionFile(file, nameProperty);
    const { added, reshaped } = await withService(CoverageService, (coverage) =>
      coverage.importRegions(regions),
    );

    for (const { name, featureCount } of regions) {
      if (featureCount > 1) printLine(`Merged ${featureCount} features into ${name}`);
    }
    printLine(`Imported: ${added} new (closed), ${reshaped} reshaped.`);
  });

regionsCommand
  .command('list')
  .description('show every region and whether it is open')
  .action(async () => {
    const regions = await withService(RegionsService, (service) => service.findAll());
    const rows = regions.map(({ name, enabled }) => [name, enabled ? 'open' : 'closed']);
    printTable(['Region', 'State'], rows, 'No regions yet. Add some with "regions import".');
  });

regionsCommand
  .command('open')
  .description('let shops register and offer in these regions')
  .argument('<names...>')
  .action(async (names) => {
    const regions = await withService(CoverageService, (coverage) => coverage.open(names));
    for (const { name } of regions) printLine(`Opened ${name}`);
  });

regionsCommand
  .command('close')
  .description('stop serving these regions, and end their offers')
  .argument('<names...>')
  .action(async (names) => {
    const regions = await withService(CoverageService, (coverage) => coverage.close(names));
    for (const { name } of regions) printLine(`Closed ${name}`);
  });
