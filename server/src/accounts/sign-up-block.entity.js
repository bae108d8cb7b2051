import { EntitySchema } from 'typeorm';

export const SignUpBlock = new EntitySchema({
  name: 'SignUpBlock',
  tableName: 'sign_up_blocks',
  columns: {
    addressHash: { type: 'text', primary: true },
    expiresAt: { type: 'timestamptz' },
  },
});
