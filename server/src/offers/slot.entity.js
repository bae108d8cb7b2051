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
    // The slot starts no offer before this, so QuietHoursStarter looks at it only from then on.
    dueAt: { type: 'timestamptz' },
  },
  relations: {
    shop: { type: 'many-to-one', target: 'Shop' },
    menuItem: { type: 'many-to-one', target: 'MenuItem' },
  },
  indices: [
    { name: 'slots_by_shop_and_due_time', columns: ['shopId', 'dueAt', 'menuItemId'] },
    { name: 'slots_by_menu_item', columns: ['menuItemId'] },
    { name: 'slots_by_due_time', columns: ['dueAt'] },
  ],
  checks: [{ name: 'slots_weekday_check', expression: 'weekday BETWEEN 0 AND 6' }],
});
