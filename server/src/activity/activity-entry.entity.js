import { EntitySchema } from 'typeorm';

// It has no foreign keys, so it outlives its actor and its subject. A trigger refuses any update.
export const ActivityEntry = new EntitySchema({
  name: 'ActivityEntry',
  tableName: 'activity',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    createdAt: { type: 'timestamptz', precision: 3 },
    // 'operator', 'commandLine' or 'owner'.
    actorKind: { type: 'text' },
    // An operator's email and IP address, or the command line's user and host.
    actorName: { type: 'text', nullable: true },
    origin: { type: 'text', nullable: true },
    // Such as 'shop.approved'. The console words it.
    action: { type: 'text' },
    isChange: { type: 'boolean' },
    subjectId: { type: 'uuid', nullable: true },
    subjectName: { type: 'text', nullable: true },
    reason: { type: 'text', nullable: true },
    details: { type: 'jsonb', nullable: true },
  },
  indices: [
    { name: 'activity_by_time', columns: ['createdAt', 'id'] },
    { name: 'activity_changes', columns: ['createdAt', 'id'], where: 'is_change' },
    { name: 'activity_by_actor', columns: ['actorName', 'createdAt', 'id'] },
    { name: 'activity_by_subject', columns: ['subjectId', 'createdAt', 'id'] },
  ],
});
