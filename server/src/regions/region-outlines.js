import { Injectable } from '@nestjs/common';
import { firstContaining } from './region-geometry.js';
import { boundsHoldSql } from './region.entity.js';

// The open regions whose bounding box holds the shop aliased `shop`, as a JSON list of
// { id, version }. PostgreSQL gives a row a new xmin whenever it changes.
export const OPEN_REGIONS_AROUND_SHOP = `
  SELECT coalesce(json_agg(region), '[]') FROM (
    SELECT id, xmin::text AS version FROM regions
    WHERE enabled AND ${boundsHoldSql('shop.lng', 'shop.lat')}
  ) region`;

const OUTLINES_SQL = 'SELECT *, xmin::text AS version FROM regions WHERE id = ANY($1)';

// An outline is too large to read whenever a shop is opened, so each is kept until its row changes.
@Injectable()
export class RegionOutlines {
  constructor() {
    this.known = new Map();
  }

  // Takes regions as OPEN_REGIONS_AROUND_SHOP gives them.
  async load(manager, regions) {
    const stale = regions.filter(({ id, version }) => this.known.get(id)?.version !== version);
    if (stale.length === 0) return;

    const outlines = await manager.query(OUTLINES_SQL, [stale.map(({ id }) => id)]);
    for (const outline of outlines) this.known.set(outline.id, outline);
  }

  // Takes regions that have been loaded.
  anyContains(regions, point) {
    const outlines = regions.map(({ id }) => this.known.get(id));
    return firstContaining(outlines, point) !== undefined;
  }
}
