import { Command } from 'commander';
import { readRegionFile } from '../regions/region-file.js';
import { RegionsService } from '../regions/regions.service.js';
import { CoverageService } from '../offers/coverage.service.js';
import { printLine, printTable, reasonOption } from './terminal.js';
import { withService } from './with-service.js';

export const regionsCommand = new Command('regions').description('choose where Hanip is available');

regionsCommand
  .command('import')
  .description('add regions, closed, from a file, and reshape the ones already known')
  .argument('<file>', 'GeoJSON in longitude and latitude')
  .option(
    '--name-property <keys>',
    'what names a region: a property, or several with commas',
    'name',
  )
  .addOption(reasonOption)
  .action(async (file, { nameProperty, reason }) => {
    const nameProperties = nameProperty.split(',').map((key) => key.trim());
    const regions = await readRegionFile(file, nameProperties);
    const { added, reshaped, unchanged, endedOfferCount } = await withService(
      CoverageService,
      (coverage, actor) => coverage.importRegions(actor, regions, reason),
    );

    for (const { name, featureCount } of regions) {
      if (featureCount > 1) printLine(`Merged ${featureCount} features into ${name}`);
    }
    for (const name of reshaped) printLine(`Reshaped ${name}`);
    printLine(
      `Imported: ${added.length} new (closed), ${reshaped.length} reshaped, ${unchanged.length} unchanged.`,
    );
    printLine(`Offers ended: ${endedOfferCount}.`);
  });

regionsCommand
  .command('list')
  .description('show every region and whether it is open')
  .action(async () => {
    const regions = await withService(RegionsService, async (service, actor) => {
      await actor.recordView({ action: 'region.listed' });
      return service.findAll();
    });
    const rows = regions.map(({ name, enabled }) => [name, enabled ? 'open' : 'closed']);
    printTable(['Region', 'State'], rows, 'No regions yet. Add some with "regions import".');
  });

regionsCommand
  .command('open')
  .description('let shops register and offer in these regions')
  .argument('<names...>')
  .addOption(reasonOption)
  .action(async (names, { reason }) => {
    const regions = await withService(CoverageService, (coverage, actor) =>
      coverage.open(actor, names, reason),
    );
    for (const { name } of regions) printLine(`Opened ${name}`);
  });

regionsCommand
  .command('close')
  .description('stop serving these regions, and end their offers')
  .argument('<names...>')
  .addOption(reasonOption)
  .action(async (names, { reason }) => {
    const regions = await withService(CoverageService, (coverage, actor) =>
      coverage.close(actor, names, reason),
    );
    for (const { name } of regions) printLine(`Closed ${name}`);
  });
