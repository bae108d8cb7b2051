import { describe, expect, test } from 'vitest';
import { EXPORT_PARTS } from '../../src/operator/console/accounts/account-export.js';
import { createScene } from '../access/routes.js';
import { bodyOf } from '../support/client.js';
import { stackForThisFile } from '../support/vitest.js';
import { REASON, shopDecisions } from './deciding.js';

const stack = stackForThisFile();
const { database } = stack;
const { decide } = shopDecisions(stack);

async function exportOf({ id }) {
  const operator = await stack.signedInOperator();
  return operator.get(`/operator/accounts/${id}/export`).expect(200);
}

async function sceneWithReply() {
  const scene = await createScene(stack);
  const { shop, review } = scene;
  await bodyOf(shop.replyTo(review, 'Come again!'));
  return scene;
}

test('every column that refers to an account has a part in the export', async () => {
  const references = await database.query(`
    SELECT conrelid::regclass || '.' || replace(attname, '_', '') AS name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'users'::regclass`);
  const exported = Object.values(EXPORT_PARTS).flatMap(({ entity, where }) =>
    Object.keys(where({ id: '', shopIds: [] })).map((column) =>
      `${entity.options.tableName}.${column}`.toLowerCase(),
    ),
  );

  const leftOut = references.map(({ name }) => name).filter((name) => !exported.includes(name));

  // Whom a reader has hidden is that reader's business, and not the author's.
  expect(leftOut).toEqual(['hidden_authors.authorid']);
});

test("a customer's export has what they did", async () => {
  const { customer, shop, visit, review } = await createScene(stack);

  const { body } = await exportOf(customer);

  expect(body).toMatchObject({
    account: { id: customer.id, email: customer.email },
    consents: expect.arrayContaining([expect.objectContaining({ kind: 'terms', agreed: true })]),
    locationUses: [{ purpose: 'verification' }],
    bookmarks: [{ shopName: shop.name }],
    visits: [{ id: visit.id, shopName: shop.name }],
    reviews: [{ text: review.text }],
    photos: [{ url: review.photoUrls[0] }],
  });
});

test('an export says when operators looked at the account', async () => {
  const { body } = await exportOf(await stack.signedInCustomer());

  expect(body.activity).toMatchObject([{ action: 'account.exported' }]);
});

test("an owner's export has their shops, counters and replies", async () => {
  const { shop } = await sceneWithReply();

  const { body } = await exportOf(shop.owner);

  expect(body).toMatchObject({
    shops: [{ id: shop.id, addressText: shop.addressText }],
    menuItems: [{ name: shop.menuItem.name }],
    offers: [{ status: 'active' }],
    counters: [{ name: 'Tablet' }],
    replies: [{ reply: 'Come again!' }],
  });
});

test.each([
  ['approve', 'pending', { action: 'shop.approved', reason: null }],
  ['approve', 'suspended', { action: 'shop.lifted', reason: null }],
  ['suspend', 'approved', { action: 'shop.suspended', reason: REASON }],
])(
  "an owner's export has the reason to %s a shop that is %s only if they were mailed it",
  async (decision, status, entry) => {
    const shop = await stack.pendingShop();
    await stack.setStatus(shop, status);
    await decide(shop, decision);

    const { body } = await exportOf(shop.owner);

    expect(body.activity).toContainEqual(expect.objectContaining(entry));
  },
);

describe.each([
  ["a customer's export", ({ customer }) => customer],
  ["an owner's export", ({ shop }) => shop.owner],
])('%s', (_, accountIn) => {
  test('has no secret', async () => {
    const scene = await createScene(stack);
    const pushToken = await scene.customer.registerPhone();

    const { text } = await exportOf(accountIn(scene));

    expect(text).not.toMatch(/argon2|"\w*(hash|secret|token|code)":/i);
    expect(text).not.toContain(pushToken);
  });

  test("has no visit's coordinates", async () => {
    const scene = await createScene(stack);

    const { text } = await exportOf(accountIn(scene));

    expect(text).not.toContain(String(scene.position.lat));
    expect(text).not.toContain(String(scene.position.lng));
  });
});

test("a customer's export has nothing of the owner's", async () => {
  const { customer, shop } = await sceneWithReply();

  const { text } = await exportOf(customer);

  for (const value of [shop.owner.id, shop.owner.email, 'Come again!']) {
    expect(text).not.toContain(value);
  }
});

test("an owner's export has nothing of the customer's", async () => {
  const { customer, shop, review } = await sceneWithReply();

  const { text } = await exportOf(shop.owner);

  for (const value of [customer.id, customer.email, review.text]) {
    expect(text).not.toContain(value);
  }
});

describe('a name with markup and quotes', () => {
  const displayName = '"; filename=a.html <script>한입</script>';

  test('is exported as it was typed', async () => {
    const { body } = await exportOf(await stack.signedInCustomer({ displayName }));

    expect(body.account.displayName).toBe(displayName);
  });

  test("stays out of the export's headers", async () => {
    const customer = await stack.signedInCustomer({ displayName });

    const { headers } = await exportOf(customer);

    expect(headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'content-disposition': `attachment; filename="hanip-${customer.id}.json"`,
      'x-content-type-options': 'nosniff',
    });
  });
});
