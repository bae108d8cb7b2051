import { EntitySchema, Not, Raw } from 'typeorm';

// Finds the shops that a sign-in may call /owner/shops/:id for, and hears the live events of.
export function whereManagedBy(signIn) {
  return {
    ...(signIn.shopId && { id: signIn.shopId }),
    ownerId: signIn.userId,
    status: Not('closed'),
  };
}

// Customers can find a listed shop, and only a listed shop may offer.
export function isListed(shop) {
  return shop.status === 'approved';
}

// isListed() in SQL, for a query that calls this table `shop`.
export const LISTED = `shop.status = 'approved'`;

// The name as Search compares it, which PostgreSQL keeps up to date.
export const NAME_KEY_COLUMN = {
  type: 'text',
  nullable: true,
  generatedType: 'STORED',
  asExpression: 'search_key(name)',
  select: false,
  insert: false,
  update: false,
};

// Matches any part of the name, as Search does. It is spelled as the index shops_search is.
// The text is cut short, since a word of a text query must fit in 2 kB.
export function whereNameHas(text) {
  const matches = (key) => `search_suffixes(${key}) @@ search_prefix(left(search_key(:text), 500))`;
  return { nameKey: Raw(matches, { text }) };
}

export const Shop = new EntitySchema({
  name: 'Shop',
  tableName: 'shops',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    // Null once the owner's account is deleted, which closes the shop.
    ownerId: { type: 'uuid', nullable: true },
    regionId: { type: 'uuid' },
    name: { type: 'text' },
    nameKey: NAME_KEY_COLUMN,
    category: { type: 'text' },
    addressText: { type: 'text' },
    phone: { type: 'text', nullable: true },
    hoursText: { type: 'text', nullable: true },
    entranceNote: { type: 'text', nullable: true },
    // For the owner and the operator only.
    businessNumber: { type: 'text', nullable: true },
    lat: { type: 'double precision' },
    lng: { type: 'double precision' },
    photoKeys: { type: 'uuid', array: true, default: '{}' },
    status: { type: 'text', default: 'pending' },
    // Why the operator sent the shop back, suspended or closed it.
    statusReason: { type: 'text', nullable: true },
    // When it got its status, or began to wait for the operator.
    statusSince: { type: 'timestamptz', precision: 3, default: () => 'now()' },
    wasApproved: { type: 'boolean', default: false },
    // The name, address and position that were last approved, while any of them differs.
    approvedDetails: { type: 'jsonb', nullable: true },
    // The days, as "YYYY-MM-DD" in Seoul, on which quiet hours start no offer.
    daysOff: { type: 'text', array: true, default: '{}' },
    ratingAvg: { type: 'double precision', default: 0 },
    ratingCount: { type: 'integer', default: 0 },
    requestId: { type: 'uuid', nullable: true },
    createdAt: { type: 'timestamptz', createDate: true },
  },
  relations: {
    owner: { type: 'many-to-one', target: 'User' },
    region: { type: 'many-to-one', target: 'Region' },
  },
  indices: [
    { name: 'shops_by_owner', columns: ['ownerId'] },
    { name: 'shops_by_creation', columns: ['createdAt'] },
    {
      name: 'shops_by_business_number',
      columns: ['businessNumber'],
      where: 'business_number IS NOT NULL',
    },
    { name: 'shops_by_status', columns: ['status', 'statusSince', 'id'] },
    {
      name: 'shops_to_check',
      columns: ['statusSince', 'id'],
      where: `status = 'pending' OR (status = 'approved' AND approved_details IS NOT NULL)`,
    },
    // GiST over the positions of the listed shops.
    { name: 'shops_by_position', synchronize: false },
    // GIN over search_suffixes() of the name.
    { name: 'shops_search', synchronize: false },
  ],
  checks: [
    {
      name: 'shops_status_check',
      expression: `status IN ('pending', 'sentBack', 'approved', 'suspended', 'closed')`,
    },
  ],
});
