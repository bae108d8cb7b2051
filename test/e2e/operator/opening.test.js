import { DEFAULT_CENTRE } from '@hanip/rules';
import { createStack } from '../../../server/test/support/stack.js';
import { OperatorConsole } from './support/operator-console.js';
import { expect, test } from './support/test.js';

// Unlike the other tests' stack, this one has no region.
const stack = createStack();
test.beforeAll(async () => {
  await stack.prepare();
  await stack.server.start(stack.settingsWith());
});
test.afterAll(() => stack.stop());

test('the first region is imported into an empty database', async ({ page }) => {
  const desk = new OperatorConsole(page, stack.server.url);
  await desk.openAs(await stack.signedInOperator());
  await desk.goTo('Regions');
  await desk.previewRegion('Mapo-gu', DEFAULT_CENTRE);

  await desk.button('Import…').click();
  await desk.confirm('Import');

  await expect(desk.heading('Import a file')).toBeHidden();
  await expect(desk.link('Mapo-gu')).toBeVisible();
});
