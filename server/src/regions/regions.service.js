import { tidyLine } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { In } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { ROW_LOCK } from '../database/locks.js';
import { Region } from './region.entity.js';

@Injectable()
@Dependencies(getRepositoryToken(Region))
export class RegionsService {
  constructor(regions) {
    this.regions = regions;
  }

  async check(point) {
    const candidates = await regionsAround(this.regions.manager, point).getMany();
    const region = firstContaining(candidates, point);
    return { enabled: region?.enabled ?? false, name: region?.name ?? null };
  }

  // The lock keeps the region open until the manager's transaction ends.
  async requireOpenAt(manager, point) {
    const candidates = await regionsAround(manager, point)
      .andWhere('region.enabled')
      .setLock('pessimistic_read')
      .getMany();
    const region = firstContaining(candidates, point);
    if (region) return region;

    throw new AppError('REGION_CLOSED', "Service isn't available in this area yet.");
  }

  // In order of name, as requireOpenAt takes its locks, so that the two can't deadlock.
  lockAll(manager) {
    const select = { id: true, name: true };
    return manager.find(Region, { select, order: { name: 'ASC' }, lock: ROW_LOCK });
  }

  async filterOutsideOpenRegions(manager, points) {
    const openRegions = await manager.findBy(Region, { enabled: true });
    return points.filter((point) => !firstContaining(openRegions, point));
  }

  findAll() {
    const select = { id: true, name: true, enabled: true };
    return this.regions.find({ select, order: { name: 'ASC' } });
  }

  // A new region starts closed. A known one keeps its state and takes the new shape.
  async save(manager, { name, polygon }) {
    const [west, south, east, north] = bbox(polygon);
    await manager.upsert(Region, { name, polygon, west, south, east, north }, ['name']);
  }

  async setEnabled(manager, names, enabled) {
    const known = await this.lockAll(manager);
    const regions = names.flatMap((name) => regionsNamed(name, known));
    await manager.update(Region, { id: In(regions.map(({ id }) => id)) }, { enabled });
    return regions;
  }
}

// The regions whose bounding box holds the point, open ones first.
function regionsAround(manager, { lat, lng }) {
  return manager
    .createQueryBuilder(Region, 'region')
    .where('box(point(west, south), point(east, north)) @> box(point(:lng, :lat))', { lat, lng })
    .orderBy({ 'region.enabled': 'DESC', 'region.name': 'ASC' });
}

function firstContaining(regions, { lat, lng }) {
  return regions.find(({ west, south, east, north, polygon }) => {
    const isInBounds = west <= lng && lng <= east && south <= lat && lat <= north;
    return isInBounds && booleanPointInPolygon([lng, lat], polygon);
  });
}

function regionsNamed(typedName, regions) {
  const name = tidyLine(typedName).toLowerCase();
  const matches = regions.filter((region) => region.name.toLowerCase() === name);
  if (matches.length > 0) return matches;
  throw notFound(
    `No region is named "${typedName}". See "regions list", and quote a name that has spaces.`,
  );
}
