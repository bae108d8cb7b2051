import { ActivityEntry } from './activity-entry.entity.js';

// Keeps one statement under PostgreSQL's limit on parameters.
const ENTRIES_PER_INSERT = 1000;

// Whoever is behind one console call or one command. Services take it as their first argument.
//
// An entry is { action, subjectId?, subjectName?, reason?, details? }, and each method takes one or
// a list. Entries outlive a deleted account, so name a customer or an owner only by their id.
export class Actor {
  hasRecorded = false;

  // `who` is { kind, name, origin }.
  constructor(database, who) {
    this.database = database;
    this.who = who;
    this.signature = { actorKind: who.kind, actorName: who.name, origin: who.origin };
  }

  // Takes the change's own transaction, so that neither exists without the other.
  async recordChange(manager, entries) {
    await insertChanges(manager, entries, this.signature);
    this.hasRecorded = true;
  }

  async recordView(entries) {
    await insertEntries(this.database.manager, entries, { ...this.signature, isChange: false });
    this.hasRecorded = true;
  }

  // Every console call and every command ends with this, before its result is shown.
  requireRecorded() {
    if (!this.hasRecorded) throw new Error('This action left no entry in Activity.');
  }
}

// An owner's edit, which the operator reads beside the decisions on that shop.
export function recordOwnersChange(manager, entry) {
  return insertChanges(manager, entry, { actorKind: 'owner' });
}

function insertChanges(manager, entries, signature) {
  if (!manager.queryRunner?.isTransactionActive) {
    throw new Error('A change must be recorded in its own transaction.');
  }
  return insertEntries(manager, entries, { ...signature, isChange: true });
}

async function insertEntries(manager, entries, common) {
  const rows = [entries].flat().map((entry) => ({ ...entry, ...common, createdAt: new Date() }));
  await manager.save(ActivityEntry, rows, { chunk: ENTRIES_PER_INSERT, transaction: false });
}
