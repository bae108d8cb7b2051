import { Dependencies, Injectable } from '@nestjs/common';
import { Brackets, DataSource, Not } from 'typeorm';
import { User } from '../../../accounts/user.entity.js';
import { notFound } from '../../../common/errors.js';
import { readPage } from '../../../database/pages.js';
import { photoUrl, thumbUrl } from '../../../media/photo-urls.js';
import { isWaiting, WHERE_WAITING, whyWaiting } from '../../../shops/check-queue.js';
import { MenuService } from '../../../shops/menu.service.js';
import { presentShop } from '../../../shops/present-shop.js';
import { entryAbout } from '../../../shops/shop-activity.js';
import { versionOf } from '../../../shops/shop-version.js';
import { Shop, whereNameHas } from '../../../shops/shop.entity.js';
import { findDuplicates } from './duplicates.js';

// Shops as the console lists and shows them.
@Injectable()
@Dependencies(DataSource, MenuService)
export class ShopDirectory {
  constructor(database, menu) {
    this.database = database;
    this.shops = database.getRepository(Shop);
    this.menu = menu;
  }

  // The queue starts with the longest wait, and any other list with the latest change.
  // A search looks at every shop, whatever its state.
  async findPage(actor, { state, q }, cursor) {
    const isQueue = !q && state === 'toCheck';
    const query = this.withRegionName();
    if (isQueue) query.where(new Brackets((either) => either.where(WHERE_WAITING)));
    else query.where(q ? whereNameHas(q) : { status: state });

    const page = await readPage(query, {
      newestBy: 'statusSince',
      oldestFirst: isQueue,
      cursor,
      present: presentRow,
    });
    const ids = page.items.map(({ id }) => id);
    await actor.recordView({ action: 'shop.listed', details: { ids } });
    return page;
  }

  async countWaiting() {
    return { count: await this.shops.countBy(WHERE_WAITING) };
  }

  async findOne(actor, id) {
    const shop = await this.withRegionName().where({ id }).getOne();
    if (!shop) throw notFound();
    const menu = await this.menu.findAll(id);
    await actor.recordView(entryAbout(shop, 'viewed'));

    return {
      ...presentShop(shop),
      ...presentRow(shop),
      businessNumber: shop.businessNumber,
      statusReason: shop.statusReason,
      version: versionOf(shop, menu),
      menu: menu.map(({ id, name, priceKrw }) => ({ id, name, priceKrw })),
      photos: photosOf(shop, menu),
      owner: shop.ownerId && (await this.findOwner(shop)),
      duplicates: isWaiting(shop) ? await findDuplicates(this.database, shop) : [],
    };
  }

  async findOwner({ id, ownerId }) {
    const owner = await this.database.manager.findOneBy(User, { id: ownerId });
    const otherShopCount = await this.shops.countBy({
      ownerId,
      id: Not(id),
      status: Not('closed'),
    });
    return owner && { id: ownerId, email: owner.email, otherShopCount };
  }

  // Not the whole region, whose outline may be megabytes.
  withRegionName() {
    return this.shops
      .createQueryBuilder('shop')
      .leftJoin('shop.region', 'region')
      .addSelect(['region.id', 'region.name']);
  }
}

function presentRow(shop) {
  const { id, name, category, status, statusSince, approvedDetails } = shop;
  return {
    id,
    name,
    category,
    regionName: shop.region.name,
    status,
    statusSince,
    waitingAs: whyWaiting(shop),
    approvedDetails,
  };
}

function photosOf(shop, menu) {
  const own = shop.photoKeys.map((key) => ({ key, itemName: null }));
  const ofItems = menu.map(({ photoKey, name }) => ({ key: photoKey, itemName: name }));
  return [...own, ...ofItems]
    .filter(({ key }) => key)
    .map((photo) => ({ ...photo, url: photoUrl(photo.key), thumbUrl: thumbUrl(photo.key) }));
}
