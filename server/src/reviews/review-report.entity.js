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
});
