import { EntitySchema } from 'typeorm';

export const SignIn = new EntitySchema({
  name: 'SignIn',
  tableName: 'sign_ins',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    userId: { type: 'uuid' },
    // Set only for a counter device, whose sign-in is its owner's but limited to this shop's Today.
    shopId: { type: 'uuid', nullable: true },
    tokenHash: { type: 'text', unique: true },
    expiresAt: { type: 'timestamptz' },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
    shop: { type: 'many-to-one', target: 'Shop', onDelete: 'CASCADE' },
  },
  indices: [
    { name: 'sign_ins_by_shop', columns: ['shopId'], where: 'shop_id IS NOT NULL' },
    { name: 'sign_ins_by_user', columns: ['userId'] },
    { name: 'sign_ins_by_expiry', columns: ['expiresAt'] },
  ],
});
