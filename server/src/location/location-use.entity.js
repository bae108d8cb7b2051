import { EntitySchema } from 'typeorm';

// The record that Korea's Location Information Act asks for: when and why, but never where.
export const LocationUse = new EntitySchema({
  name: 'LocationUse',
  tableName: 'location_uses',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    userId: { type: 'uuid' },
    purpose: { type: 'text' },
    usedAt: { type: 'timestamptz', precision: 3 },
  },
  relations: {
    user: { type: 'many-to-one', target: 'User', onDelete: 'CASCADE' },
  },
  indices: [
    { name: 'location_uses_by_user', columns: ['userId', 'usedAt', 'id'] },
    { name: 'location_uses_by_time', columns: ['usedAt'] },
  ],
  checks: [
    { name: 'location_uses_purpose_check', expression: `purpose IN ('nearby', 'verification')` },
  ],
});
