import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@hanip/rules';
import { DefaultNamingStrategy } from 'typeorm';

// Columns are in snake_case, and keys get the names that PostgreSQL itself would give them.
class PostgresNames extends DefaultNamingStrategy {
  columnName(propertyName, customName) {
    return customName ?? propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }

  joinColumnName(relationName, referencedColumn) {
    return this.columnName(`${relationName}_${referencedColumn}`);
  }

  primaryKeyName(table) {
    return `${this.getTableName(table)}_pkey`;
  }

  foreignKeyName(table, columns) {
    return `${this.getTableName(table)}_${columns.join('_')}_fkey`;
  }

  uniqueConstraintName(table, columns) {
    return `${this.getTableName(table)}_${columns.join('_')}_key`;
  }

  relationConstraintName(table, columns) {
    return this.uniqueConstraintName(table, columns);
  }
}

function filesAt(pattern) {
  return [fileURLToPath(new URL(pattern, import.meta.url))];
}

export function databaseOptions(url) {
  return {
    type: 'postgres',
    url,
    applicationName: 'hanip',
    connectTimeoutMS: 5 * SECOND_MS,
    // Makes ids with gen_random_uuid(), which PostgreSQL has without the extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    parseInt8: true,
    namingStrategy: new PostgresNames(),
    entities: filesAt('../*/*.entity.js'),
    migrations: filesAt('./migrations/*.js'),
    // Lets a migration set `transaction = false`, which CREATE INDEX CONCURRENTLY needs.
    migrationsTransactionMode: 'each',
  };
}
