import { migrate } from '../../src/database/migrate.js';
import { Database } from './database.js';

// Vitest's global set-up: migrates one database, which each test file copies. With no PostgreSQL
// server, the run stops here with one sentence, and not once in every file.
const template = new Database();

export async function setup(project) {
  await template.create();
  await migrate(template.url);
  project.provide('templateDatabase', template.name);
}

export function teardown() {
  return template.drop();
}
