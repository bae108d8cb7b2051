import { EntitySchema } from 'typeorm';

export const ShopQr = new EntitySchema({
  name: 'ShopQr',
  tableName: 'shop_qrs',
  columns: {
    shopId: { type: 'uuid', primary: true },
    secret: { type: 'text' },
    rotatedAt: { type: 'timestamptz', default: () => 'now()' },
  },
  relations: {
    shop: { type: 'one-to-one', target: 'Shop', joinColumn: true },
  },
});
