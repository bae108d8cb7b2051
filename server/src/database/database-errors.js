const NETWORK_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH)$/;
// PostgreSQL's classes for a broken connection, exhausted resources, and a time-out or shutdown.
const OUTAGE_STATE = /^(08|53|57)/;
// pg and TypeORM give these no code.
const OUTAGE_MESSAGE = /Connection terminated|trying to connect|not queryable|already released/;

export function isOutage({ code, message }) {
  return NETWORK_CODE.test(code) || OUTAGE_STATE.test(code) || OUTAGE_MESSAGE.test(message);
}

export function isForeignKeyViolation(error) {
  return error.code === '23503';
}

export function isUniqueViolation(error) {
  return error.code === '23505';
}

export function isReadOnly(error) {
  return error.code === '25006';
}

export function isDeadlock(error) {
  return error.code === '40P01';
}
