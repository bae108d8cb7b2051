import { EntitySchema } from 'typeorm';
import { NAME_KEY_COLUMN } from './shop.entity.js';

export const MenuItem = new EntitySchema({
  name: 'MenuItem',
  tableName: 'menu_items',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    shopId: { type: 'uuid' },
    name: { type: 'text' },
    nameKey: NAME_KEY_COLUMN,
    priceKrw: { type: 'integer' },
    // Such an item is shown on the menu, and never given away.
    hasAlcohol: { type: 'boolean', default: false },
    photoKey: { type: 'uuid', nullable: true },
    // Null until the owner reorders the menu. Such items come last, oldest first.
    position: { type: 'integer', nullable: true },
    requestId: { type: 'uuid', nullable: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    shop: { type: 'many-to-one', target: 'Shop' },
  },
  indices: [
    { name: 'menu_items_by_shop', columns: ['shopId'] },
    // GIN over search_suffixes() of the name.
    { name: 'menu_items_search', synchronize: false },
  ],
});
