import { isDeepStrictEqual } from 'node:util';
import { MAX_SHOP_PHOTOS, MAX_SHOPS_PER_OWNER, mergePhotoKeys } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, Not } from 'typeorm';
import { recordOwnersChange } from '../activity/actor.js';
import { invalid, limitReached } from '../common/errors.js';
import { lockUser } from '../database/locks.js';
import { LiveGateway } from '../live/live.gateway.js';
import { PhotosService } from '../media/photos.service.js';
import { OffersService } from '../offers/offers.service.js';
import { RegionsService } from '../regions/regions.service.js';
import { hasMoved, statusAfterEdit } from './check-queue.js';
import { OwnerViewsService } from './owner-views.service.js';
import { presentToCounter } from './present-shop.js';
import { QrService } from './qr.service.js';
import { entryAbout } from './shop-activity.js';
import { lockShopForEdit } from './shop-refusals.js';
import { Shop } from './shop.entity.js';

// Shops as their owners register, list and edit them.
@Injectable()
@Dependencies(
  DataSource,
  getRepositoryToken(Shop),
  OwnerViewsService,
  QrService,
  PhotosService,
  RegionsService,
  OffersService,
  LiveGateway,
)
export class OwnerShopsService {
  constructor(database, shops, views, qr, photos, regions, offers, live) {
    this.database = database;
    this.shops = shops;
    this.views = views;
    this.qr = qr;
    this.photos = photos;
    this.regions = regions;
    this.offers = offers;
    this.live = live;
  }

  async findAll(ownerId) {
    const shops = await this.shops.find({ where: whereOpen(ownerId), order: { createdAt: 'ASC' } });
    return this.views.presentAll(shops);
  }

  async findOne({ role }, shop) {
    const ownersView = await this.views.present(shop);
    return role === 'owner' ? ownersView : presentToCounter(ownersView);
  }

  async create(ownerId, form) {
    const { shop, isRepeat } = await this.database.transaction(async (manager) => {
      await lockUser(manager, ownerId);
      const shops = await manager.findBy(Shop, whereOpen(ownerId));
      const earlier = shops.find(({ requestId }) => requestId === form.requestId);
      if (earlier) return { shop: earlier, isRepeat: true };
      if (shops.length >= MAX_SHOPS_PER_OWNER) throw limitReached(MAX_SHOPS_PER_OWNER, 'shops');

      const region = await this.regions.requireOpenAt(manager, form);
      const created = await this.save(manager, { ...form, ownerId, regionId: region.id });
      await this.qr.issue(manager, created.id);
      await recordOwnersChange(manager, entryAbout(created, 'registered'));
      return { shop: created, isRepeat: false };
    });

    this.live.shopCreated(shop);
    if (!isRepeat) return this.views.present(shop);

    // The owner may have changed the form before sending it again after a lost reply.
    return this.update(shop.id, form);
  }

  async update(id, { photoKeys, knownPhotoKeys, ...changes }) {
    const [before, after] = await this.database.transaction(async (manager) => {
      const shop = await lockShopForEdit(manager, id);
      const edited = { ...shop, ...changes };
      if (photoKeys) edited.photoKeys = editedPhotoKeys(shop.photoKeys, photoKeys, knownPhotoKeys);
      const fields = Object.keys(shop).filter((key) => !isDeepStrictEqual(shop[key], edited[key]));
      if (fields.length === 0) return [shop, shop];
      await recordOwnersChange(manager, entryAbout(edited, 'edited', { details: { fields } }));

      if (hasMoved(shop, edited)) {
        const region = await this.regions.requireOpenAt(manager, edited);
        edited.regionId = region.id;
        await this.offers.endWhere(manager, { shopId: id });
      }
      return [shop, await this.save(manager, { ...edited, ...statusAfterEdit(shop, edited) })];
    });

    // If the shop moved, the maps that showed its pin are those around its old position.
    this.live.offerChanged(before);
    return this.views.present(after);
  }

  async save(manager, fields) {
    const shop = await manager.save(Shop, fields);
    const keys = shop.photoKeys;
    await this.photos.attach(manager, { holderId: shop.id, uploaderId: shop.ownerId, keys });
    return shop;
  }
}

function whereOpen(ownerId) {
  return { ownerId, status: Not('closed') };
}

// A caller that doesn't say which photos it knew of replaces them all.
function editedPhotoKeys(current, wanted, known = current) {
  const keys = mergePhotoKeys({ known, wanted, current });
  if (keys.length > MAX_SHOP_PHOTOS) throw invalid({ photoKeys: 'tooManyPhotos' });
  return keys;
}
