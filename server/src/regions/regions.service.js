import { isDeepStrictEqual } from 'node:util';
import { tidyLine } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { In } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { boundsOf, firstContaining, shareArea } from './region-geometry.js';
import { boundsHoldSql, Region } from './region.entity.js';

// One advisory lock stands for all the open regions. Locks on their rows would hold up every new
// offer for as long as an import writes.
const OPEN_REGIONS_LOCK = `hashtext('open regions')`;

@Injectable()
@Dependencies(getRepositoryToken(Region))
export class RegionsService {
  constructor(regions) {
    this.regions = regions;
  }

  async check(point) {
    const region = firstContaining(await findAround(this.regions.manager, point), point);
    return { enabled: region?.enabled ?? false, name: region?.name ?? null };
  }

  async requireOpenAt(manager, point) {
    await this.keepOpen(manager);
    const region = firstContaining(await findAround(manager, point), point);
    if (region?.enabled) return region;

    throw new AppError('REGION_CLOSED', "Service isn't available in this area yet.");
  }

  // Until the manager's transaction ends, what it finds open stays open. Lock any offer after this.
  async keepOpen(manager) {
    await manager.query(`SELECT pg_advisory_xact_lock_shared(${OPEN_REGIONS_LOCK})`);
  }

  // Waits for the transactions that called keepOpen(), and holds up new ones.
  async lockForClosing(manager) {
    await manager.query(`SELECT pg_advisory_xact_lock(${OPEN_REGIONS_LOCK})`);
  }

  findAll(manager = this.regions.manager) {
    const select = { id: true, name: true, enabled: true };
    return manager.find(Region, { select, order: { name: 'ASC' } });
  }

  findOpen(manager) {
    return manager.findBy(Region, { enabled: true });
  }

  // Sorts a file's regions by what importing would do to them. Outlines can be large, so they are
  // compared one at a time, and other calls are answered in between.
  async planImport(manager, imported) {
    const plan = { added: [], reshaped: [], unchanged: [] };
    const movedNames = [];
    for (const { name, polygon } of imported) {
      const region = { name, polygon, ...boundsOf(polygon) };
      const known = await manager.findOneBy(Region, { name });
      if (!known) plan.added.push(region);
      else if (isDeepStrictEqual(known.polygon, polygon)) plan.unchanged.push(region);
      else if (shareArea(known.polygon, polygon)) plan.reshaped.push({ ...region, id: known.id });
      else movedNames.push(name);
    }
    if (movedNames.length > 0) throw wouldMove(movedNames);
    return plan;
  }

  // A new region starts closed. A known one keeps its state and takes the new shape.
  async import(manager, imported) {
    await lockAgainstChanges(manager);
    const plan = await this.planImport(manager, imported);
    for (const region of plan.added) await manager.insert(Region, region);
    for (const { id, ...shape } of plan.reshaped) await manager.update(Region, id, shape);
    return plan;
  }

  async setEnabled(manager, names, enabled) {
    await lockAgainstChanges(manager);
    const known = await this.findAll(manager);
    const regions = names.flatMap((name) => regionsNamed(name, known));
    await manager.update(Region, { id: In(regions.map(({ id }) => id)) }, { enabled });
    return regions;
  }
}

// Changes to regions take turns. This mode blocks neither reads nor foreign-key checks.
function lockAgainstChanges(manager) {
  return manager.query('LOCK TABLE regions IN SHARE ROW EXCLUSIVE MODE');
}

// The regions whose bounding box holds the point, open ones first.
function findAround(manager, { lat, lng }) {
  return manager
    .createQueryBuilder(Region, 'region')
    .where(boundsHoldSql(':lng', ':lat'), { lng, lat })
    .orderBy({ 'region.enabled': 'DESC', 'region.name': 'ASC' })
    .getMany();
}

function wouldMove(names) {
  const message =
    `The file would move ${names.map((name) => `"${name}"`).join(', ')} to a place that shares ` +
    'no area with the known region of that name. Nothing was imported. Give different places ' +
    'different names, for example with --name-property sidonm,sggnm.';
  return new AppError('INVALID', message, { movedRegions: names });
}

function regionsNamed(typedName, regions) {
  const exact = regions.find((region) => region.name === typedName);
  if (exact) return [exact];

  const name = tidyLine(typedName).toLowerCase();
  const matches = regions.filter((region) => region.name.toLowerCase() === name);
  if (matches.length > 0) return matches;
  throw notFound(
    `No region is named "${typedName}". See "regions list", and quote a name that has spaces.`,
  );
}
