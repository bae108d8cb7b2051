import { Raw } from 'typeorm';

// A condition on a time, such as olderThan('6 months'). PostgreSQL counts the calendar's months.
export function olderThan(age) {
  return Raw((time) => `${time} < now() - CAST(:age AS interval)`, { age });
}
