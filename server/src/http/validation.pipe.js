import { StandardSchemaValidationPipe } from '@nestjs/common';
import { invalid } from '../common/errors.js';

const MAX_ISSUES_NAMED = 20;

function refuse(issues) {
  const fields = {};
  for (const { path, message } of issues.slice(0, MAX_ISSUES_NAMED)) {
    fields[path.join('.') || 'request'] ??= message;
  }
  return invalid(fields);
}

export const validationPipe = new StandardSchemaValidationPipe({ exceptionFactory: refuse });
