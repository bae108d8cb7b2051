import { EntitySchema } from 'typeorm';

// Finds the shops that a sign-in may call /owner/shops/:id for, and hears the live events of.
export function whereManagedBy(signIn) {
  return { ...(signIn.shopId && { id: signIn.shopId }), ownerId: signIn.userId };
}

// Whether customers can find the shop, for a query that calls this table `shop`.
export const LISTED = `shop.status = 'approved'`;

export const Shop = new EntitySchema({
  name: 'Shop',
  tableName: 'shops',
  columns: {
    id: { type: 'uuid', primary: true, generated: 'uuid' },
    ownerId: { type: 'uuid' },
    regionId: { type: 'uuid' },
    name: { type: 'text' },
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
    wasApproved: { type: 'boolean', default: false },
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
    // GiST over the positions of the listed shops.
    { name: 'shops_by_position', synchronize: false },
    // GIN over search_suffixes() of the name.
    { name: 'shops_search', synchronize: false },
  ],
  checks: [
    { name: 'shops_status_check', expression: `status IN ('pending', 'approved', 'suspended')` },
  ],
});
