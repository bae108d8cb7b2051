import { EntitySchema } from 'typeorm';

export const Region = new EntitySchema({
  name: 'Region',
  tableName: 'regions',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    name: { type: 'text', unique: true },
    polygon: { type: 'jsonb' },
    enabled: { type: 'boolean', default: false },
    west: { type: 'double precision' },
    south: { type: 'double precision' },
    east: { type: 'double precision' },
    north: { type: 'double precision' },
  },
  indices: [
    // GiST over the bounding box.
    { name: 'regions_by_bounds', synchronize: false },
  ],
});
