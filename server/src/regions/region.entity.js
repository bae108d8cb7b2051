import { EntitySchema } from 'typeorm';

// Whether a region's bounding box holds a point, in the form that regions_by_bounds serves. Takes
// columns or a query's parameters.
export function boundsHoldSql(lng, lat) {
  return `box(point(west, south), point(east, north)) @> box(point(${lng}, ${lat}))`;
}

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
