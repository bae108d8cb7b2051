import { Catch, HttpStatus } from '@nestjs/common';
import { ErrorFilter } from '../http/error.filter.js';

// Answers a person with a page, where the API would send JSON. It reads nothing from the database,
// which may be what failed.
@Catch()
export class ErrorPageFilter extends ErrorFilter {
  send(response) {
    renderErrorPage(response);
  }
}

export function renderErrorPage(response) {
  const { texts } = response.locals;
  const isNotFound = response.statusCode === HttpStatus.NOT_FOUND;
  const head = { ...(isNotFound ? texts.notFound : texts.failure), noIndex: true };
  response.render('error', { head, isNotFound });
}
