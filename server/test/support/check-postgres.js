import { administer } from './database.js';

// With no PostgreSQL server, the run stops here with one sentence, and not once in every file.
export default function checkPostgres() {
  return administer('SELECT 1');
}
