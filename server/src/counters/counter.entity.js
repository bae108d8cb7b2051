import { EntitySchema } from 'typeorm';

// A device that an owner pairs with one shop. It lasts exactly as long as its sign-in, whose id it
// shares, so whatever signs the owner out everywhere also ends their counters and pairing codes.
export const Counter = new EntitySchema({
  name: 'Counter',
  tableName: 'counters',
  columns: {
    signInId: { type: 'uuid', primary: true },
    name: { type: 'text' },
    // Null once a device has used the code.
    pairingCodeHash: { type: 'text', nullable: true, unique: true },
    requestId: { type: 'uuid', nullable: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    signIn: { type: 'many-to-one', target: 'SignIn', onDelete: 'CASCADE' },
  },
});
