import { fileURLToPath } from 'node:url';
import { SECOND_MS } from '@hanip/rules';
import { DefaultNamingStrategy } from 'typeorm';

class SnakeCaseColumns extends DefaultNamingStrategy {
  columnName(propertyName, customName) {
    return customName ?? propertyName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  }
}

function filesAt(pattern) {
  return [fileURLToPath(new URL(pattern, import.meta.url))];
}

// Migrations own the schema, with its keys and indexes. Entities only map its columns.
export function databaseOptions(url) {
  return {
    type: 'postgres',
    url,
    applicationName: 'hanip',
    connectTimeoutMS: 5 * SECOND_MS,
    installExtensions: false,
    parseInt8: true,
    namingStrategy: new SnakeCaseColumns(),
    entities: filesAt('../*/*.entity.js'),
    migrations: filesAt('./migrations/*.js'),
  };
}
