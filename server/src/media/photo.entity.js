import { EntitySchema } from 'typeorm';

export const Photo = new EntitySchema({
  name: 'Photo',
  tableName: 'photos',
  columns: {
    key: { type: 'uuid', primary: true, generated: 'uuid' },
    uploaderId: { type: 'uuid' },
    // The shop, menu item or review that the photo is attached to.
    holderId: { type: 'uuid', nullable: true },
    // True while its review is hidden. Its address then gives nothing.
    withheld: { type: 'boolean', default: false },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    uploader: { type: 'many-to-one', target: 'User' },
  },
  indices: [
    { name: 'photos_by_uploader', columns: ['uploaderId'] },
    { name: 'photos_by_holder', columns: ['holderId'] },
  ],
});
