import { EntitySchema } from 'typeorm';

export const ReviewReport = new EntitySchema({
  name: 'ReviewReport',
  tableName: 'review_reports',
  columns: {
    reviewId: { type: 'uuid', primary: true },
    reporterId: { type: 'uuid', primary: true },
    reason: { type: 'text' },
    settled: { type: 'boolean', default: false },
  },
  relations: {
    review: { type: 'many-to-one', target: 'Review', onDelete: 'CASCADE' },
    reporter: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [{ name: 'review_reports_by_reporter', columns: ['reporterId'] }],
});
