import { test as base } from '../../owner/support/test.js';
import { OperatorConsole } from './operator-console.js';

export { expect } from '../../support/test.js';

export const test = base.extend({
  viewport: { width: 1440, height: 900 },

  // The operator's desk, since `console` is taken.
  desk: ({ center }, provide) => provide(new OperatorConsole(center.page, center.origin)),
});
