import { EntitySchema } from 'typeorm';

// One of a shop's weekly quiet hours.
export const Slot = new EntitySchema({
  name: 'Slot',
  tableName: 'slots',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    shopId: { type: 'uuid' },
    menuItemId: { type: 'uuid' },
    weekday: { type: 'integer' },
    start: { type: 'text', name: 'start_time' },
    end: { type: 'text', name: 'end_time' },
    quantity: { type: 'integer', nullable: true },
    dueAt: { type: 'timestamptz' },
  },
});
