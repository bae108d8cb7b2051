import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { poolOf } from '../database/pool.js';
import { MAP_SQL } from './map.sql.js';

@Injectable()
@Dependencies(DataSource)
export class MapService {
  constructor(database) {
    this.database = database;
  }

  // The busiest call, so it is a prepared statement whose JSON is sent on without being parsed.
  async findCardsAsJson({ bbox, category, limit }) {
    const { rows } = await poolOf(this.database).query({
      name: 'map',
      text: MAP_SQL,
      values: [bbox.west, bbox.south, bbox.east, bbox.north, category, limit],
    });
    return rows[0].json;
  }
}
