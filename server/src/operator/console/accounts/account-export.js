import { Any, IsNull, Not } from 'typeorm';
import { Ban } from '../../../accounts/ban.entity.js';
import { Consent } from '../../../accounts/consent.entity.js';
import { SignIn } from '../../../accounts/sign-in.entity.js';
import { User } from '../../../accounts/user.entity.js';
import { ActivityEntry } from '../../../activity/activity-entry.entity.js';
import { PushToken } from '../../../alerts/push-token.entity.js';
import { SentAlert } from '../../../alerts/sent-alert.entity.js';
import { Bookmark } from '../../../bookmarks/bookmark.entity.js';
import { Counter } from '../../../counters/counter.entity.js';
import { LocationUse } from '../../../location/location-use.entity.js';
import { photoUrl } from '../../../media/photo-urls.js';
import { Photo } from '../../../media/photo.entity.js';
import { Offer } from '../../../offers/offer.entity.js';
import { Slot } from '../../../offers/slot.entity.js';
import { Problem } from '../../../problems/problem.entity.js';
import { HiddenAuthor } from '../../../reviews/hidden-author.entity.js';
import { ReviewReport } from '../../../reviews/review-report.entity.js';
import { Review } from '../../../reviews/review.entity.js';
import { MenuItem } from '../../../shops/menu-item.entity.js';
import { Shop } from '../../../shops/shop.entity.js';
import { Visit } from '../../../visits/visit.entity.js';

const byId = (column) => (account) => ({ [column]: account.id });
const ofTheirShops = (account) => ({ shopId: Any(account.shopIds) });

// What Hanip keeps about a person. A part has every column unless it names its `fields`, as it must
// where a row also holds a secret, a customer's coordinates or somebody else's data.
export const EXPORT_PARTS = {
  account: {
    entity: User,
    where: byId('id'),
    fields: [
      'id',
      'role',
      'displayName',
      'email',
      'phone',
      'language',
      'notifyEnabled',
      'nightAlerts',
      'createdAt',
    ],
  },
  consents: { entity: Consent, where: byId('userId') },
  bans: { entity: Ban, where: byId('id'), fields: ['createdAt'] },
  signIns: { entity: SignIn, where: byId('userId'), fields: ['shopId', 'expiresAt'] },
  phones: {
    entity: PushToken,
    where: byId('userId'),
    fields: ['platform', 'language', 'updatedAt'],
  },
  alerts: { entity: SentAlert, where: byId('userId'), fields: ['shopId', 'sentAt'] },
  locationUses: { entity: LocationUse, where: byId('userId') },
  bookmarks: { entity: Bookmark, where: byId('userId') },
  visits: {
    entity: Visit,
    where: byId('userId'),
    fields: [
      'id',
      'shopId',
      'serviceItemName',
      'priceKrw',
      'visitNumber',
      'status',
      'verifiedAt',
      'redeemedAt',
      'redeemedBy',
      'spentKrw',
      'reviewRemoved',
      'reviewHiddenUntil',
    ],
  },
  reviews: {
    entity: Review,
    where: byId('userId'),
    fields: ['shopId', 'visitId', 'stars', 'text', 'photoKeys', 'createdAt', 'updatedAt'],
  },
  reviewReports: {
    entity: ReviewReport,
    where: byId('reporterId'),
    fields: ['reason', 'note', 'reportedAt', 'settled'],
  },
  hiddenAuthors: { entity: HiddenAuthor, where: byId('readerId'), fields: ['authorId'] },
  problems: { entity: Problem, where: byId('userId') },
  photos: { entity: Photo, where: byId('uploaderId') },
  shops: { entity: Shop, where: byId('ownerId') },
  menuItems: { entity: MenuItem, where: ofTheirShops },
  quietHours: { entity: Slot, where: ofTheirShops },
  offers: { entity: Offer, where: ofTheirShops },
  counters: {
    entity: Counter,
    where: (account) => ({ signIn: { userId: account.id } }),
    fields: ['name', 'createdAt'],
  },
  replies: {
    entity: Review,
    where: (account) => ({ ...ofTheirShops(account), reply: Not(IsNull()) }),
    fields: ['shopId', 'reply'],
  },
  activity: {
    entity: ActivityEntry,
    where: (account) => ({ subjectId: Any([account.id, ...account.shopIds]) }),
    fields: ['createdAt', 'action', 'subjectName', 'reason'],
  },
};

export async function readExport(manager, id) {
  const ownShops = await manager.findBy(Shop, { ownerId: id });
  const account = { id, shopIds: ownShops.map((shop) => shop.id) };

  const parts = {};
  for (const [name, { entity, where, fields }] of Object.entries(EXPORT_PARTS)) {
    const rows = await manager.findBy(entity, where(account));
    parts[name] = fields ? rows.map((row) => pick(row, fields)) : rows;
  }
  await addShopNames(manager, Object.values(parts).flat());

  return {
    exportedAt: new Date(),
    ...parts,
    account: parts.account[0],
    photos: parts.photos.map((photo) => ({ ...photo, url: photoUrl(photo.key) })),
    activity: parts.activity.map(withoutApprovalNote),
  };
}

// The reason for approving a shop, or lifting its suspension, is a note between operators. It may
// name a customer who complained, or another shop's owner.
function withoutApprovalNote(entry) {
  const isApproval = ['shop.approved', 'shop.lifted'].includes(entry.action);
  return isApproval ? { ...entry, reason: null } : entry;
}

function pick(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, row[field]]));
}

async function addShopNames(manager, rows) {
  const rowsWithShop = rows.filter((row) => row.shopId);
  const ids = new Set(rowsWithShop.map((row) => row.shopId));
  const select = { id: true, name: true };
  const shops = await manager.find(Shop, { select, where: { id: Any([...ids]) } });
  const names = new Map(shops.map(({ id, name }) => [id, name]));
  for (const row of rowsWithShop) row.shopName = names.get(row.shopId);
}
