import { Dependencies, Injectable } from '@nestjs/common';
import { Any, Brackets, DataSource, Not } from 'typeorm';
import { User } from '../../../accounts/user.entity.js';
import { notFound } from '../../../common/errors.js';
import { ROWS_FOR_PAGE, toPage } from '../../../database/pages.js';
import { photoUrl, thumbUrl } from '../../../media/photo-urls.js';
import { Region } from '../../../regions/region.entity.js';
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
    const query = this.shops.createQueryBuilder('shop');
    if (isQueue) query.where(new Brackets((either) => either.where(WHERE_WAITING)));
    else query.where(q ? whereNameHas(q) : { status: state });

    const [after, direction] = isQueue ? ['>', 'ASC'] : ['<', 'DESC'];
    if (cursor) {
      query.andWhere(`(shop.statusSince, shop.id) ${after} (:cursorTime, :cursorId)`, cursor);
    }
    const shops = await query
      .orderBy({ 'shop.statusSince': direction, 'shop.id': direction })
      .limit(ROWS_FOR_PAGE)
      .getMany();

    const regionNames = await this.findRegionNames(shops);
    const present = (shop) => presentRow(shop, regionNames);
    const page = toPage(shops, { newestBy: 'statusSince', present });
    const ids = page.items.map(({ id }) => id);
    await actor.recordView({ action: 'shop.listed', details: { ids } });
    return page;
  }

  async countWaiting() {
    return { count: await this.shops.countBy(WHERE_WAITING) };
  }

  async findOne(actor, id) {
    const shop = await this.shops.findOneBy({ id });
    if (!shop) throw notFound();
    const menu = await this.menu.findAll(id);
    await actor.recordView(entryAbout(shop, 'viewed'));

    return {
      ...presentShop(shop),
      ...presentRow(shop, await this.findRegionNames([shop])),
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

  async findRegionNames(shops) {
    const regions = await this.database.manager.find(Region, {
      select: { id: true, name: true },
      where: { id: Any(shops.map(({ regionId }) => regionId)) },
    });
    return new Map(regions.map(({ id, name }) => [id, name]));
  }
}

function presentRow(shop, regionNames) {
  const { id, name, category, status, statusSince, approvedDetails } = shop;
  return {
    id,
    name,
    category,
    regionName: regionNames.get(shop.regionId),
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
