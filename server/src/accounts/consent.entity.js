import { EntitySchema } from 'typeorm';

// One choice that a user made, for or against. A later choice adds a row and changes none.
export const Consent = new EntitySchema({
  name: 'Consent',
  tableName: 'consents',
  columns: {
    id: { type: 'bigint', primary: true, generated: 'increment' },
    userId: { type: 'uuid' },
    // A key of CONSENT_VERSIONS.
    kind: { type: 'text' },
    version: { type: 'text' },
    agreed: { type: 'boolean' },
    chosenAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [{ name: 'consents_by_user', columns: ['userId', 'kind'] }],
});
