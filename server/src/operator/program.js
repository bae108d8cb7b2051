import { Command } from 'commander';
import { operatorsCommand } from './operators.command.js';
import { regionsCommand } from './regions.command.js';
import { reviewsCommand } from './reviews.command.js';
import { shopsCommand } from './shops.command.js';

export const program = new Command('npm run operator --')
  .description("Runs Hanip's staff, regions, shops and reviews. It takes the server's settings.")
  .addCommand(operatorsCommand)
  .addCommand(regionsCommand)
  .addCommand(shopsCommand)
  .addCommand(reviewsCommand);
