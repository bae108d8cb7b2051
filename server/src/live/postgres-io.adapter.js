import { SECOND_MS } from '@hanip/rules';
import { Logger } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import pLimit from 'p-limit';
import pg from 'pg';
import { poolOf } from '../database/pool.js';

const PING_MS = 5 * SECOND_MS;
// Each event is a query. When thousands of offers end together, no call must wait behind them all.
const EVENTS_AT_ONCE = 2;

const logger = new Logger('Live');
const logError = (error) => logger.error(error.stack);

// Carries socket events between server processes through PostgreSQL's LISTEN and NOTIFY.
export class PostgresIoAdapter extends IoAdapter {
  constructor(app, database) {
    super(app);
    this.pool = poolOf(database);
  }

  createIOServer(port, options) {
    const inTurn = pLimit(EVENTS_AT_ONCE);
    const connections = {
      query: (text, values) => inTurn(() => this.pool.query(text, values)),
      connect: () => this.connectListener(),
    };
    const adapter = createAdapter(connections, { errorHandler: logError });
    return super.createIOServer(port, { ...options, adapter });
  }

  // The adapter neither handles its listener's errors nor releases a dead one. Taken from the pool,
  // it would crash the process in an outage, or cost the pool a connection each time.
  async connectListener() {
    const listener = new pg.Client({ ...this.pool.options, query_timeout: PING_MS });
    listener.on('error', logError);
    listener.release = () => listener.end();
    await listener.connect();
    endWhenSilent(listener);
    return listener;
  }
}

// A connection that only listens would never notice that the database is gone. Once it has ended,
// the adapter asks for a new one.
function endWhenSilent(listener) {
  const pings = setInterval(() => listener.query('SELECT 1').catch(() => listener.end()), PING_MS);
  listener.on('end', () => clearInterval(pings));
}
