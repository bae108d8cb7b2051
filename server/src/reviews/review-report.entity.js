import { EntitySchema } from 'typeorm';

// A report belongs to the reviewed visit, so deleting the review and posting again doesn't shed it.
export const ReviewReport = new EntitySchema({
  name: 'ReviewReport',
  tableName: 'review_reports',
  columns: {
    visitId: { type: 'uuid', primary: true },
    reporterId: { type: 'uuid', primary: true },
    reason: { type: 'text' },
    // An owner's own words.
    note: { type: 'text', nullable: true },
    // Null in reports made by 1.0.
    reportedAt: { type: 'timestamptz', nullable: true },
    // True from the operator's decision until the review is next edited, answered or posted again.
    settled: { type: 'boolean', default: false },
  },
  relations: {
    visit: { type: 'many-to-one', target: 'Visit', onDelete: 'CASCADE' },
    reporter: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [
    { name: 'review_reports_by_reporter', columns: ['reporterId'] },
    { name: 'review_reports_open', columns: ['visitId'], where: 'NOT settled' },
  ],
});
