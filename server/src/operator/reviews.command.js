import { Command } from 'commander';
import wrap from 'wrap-ansi';
import { photoUrl } from '../media/photo-urls.js';
import { ModerationService } from '../reviews/moderation.service.js';
import { ReviewDirectory } from '../reviews/review-directory.js';
import { printLine, printTable, readIds, reasonOption } from './terminal.js';
import { withService } from './with-service.js';

const TEXT_COLUMNS = 50;

export const reviewsCommand = new Command('reviews').description('decide on reported reviews');

reviewsCommand
  .command('reported')
  .description('show the reviews that wait for a decision')
  .action(async () => {
    const reviews = await withService(ReviewDirectory, (directory, actor) =>
      directory.findReported(actor),
    );
    const rows = reviews.map((review) => [
      [review.shop.name, '★'.repeat(review.stars), review.id],
      [
        ...wrap(review.text, TEXT_COLUMNS, { hard: true }).split('\n'),
        ...review.photoKeys.map(photoUrl),
      ],
      [review.visit.reports.length, ...new Set(review.visit.reports.map(({ reason }) => reason))],
    ]);
    printTable(['Review', 'Text and photos', 'Reports'], rows, 'No reviews are reported.');
  });

reviewsCommand
  .command('remove')
  .description('delete these reviews and their photos')
  .argument('<ids...>')
  .addOption(reasonOption)
  .action(async (words, { reason }) => {
    const ids = readIds(words);
    await withService(ModerationService, (moderation, actor) =>
      moderation.removeReviews(actor, ids, { reason }),
    );
    for (const id of ids) printLine(`Removed ${id}`);
  });

reviewsCommand
  .command('keep')
  .description('dismiss the reports on these reviews')
  .argument('<ids...>')
  .addOption(reasonOption)
  .action(async (words, { reason }) => {
    const ids = readIds(words);
    await withService(ModerationService, (moderation, actor) =>
      moderation.keepReviews(actor, ids, { reason }),
    );
    for (const id of ids) printLine(`Kept ${id}`);
  });
