import { EntitySchema } from 'typeorm';

export const Photo = new EntitySchema({
  name: 'Photo',
  tableName: 'photos',
  columns: {
    key: { type: 'uuid', primary: true, generated: 'uuid' },
    uploaderId: { type: 'uuid' },
    holderId: { type: 'uuid', nullable: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
});
