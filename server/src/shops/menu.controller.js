import { menuItemChangesSchema, menuOrderSchema, newMenuItemSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentShop, IdParam } from '../common/parameters.js';
import { MenuService } from './menu.service.js';

@Controller('owner/shops/:id/menu')
@Allow('owner')
@Dependencies(MenuService)
export class MenuController {
  constructor(menu) {
    this.menu = menu;
  }

  @Post()
  @Bind(CurrentShop(), Body({ schema: newMenuItemSchema }))
  create(shop, form) {
    return this.menu.create(shop.id, form);
  }

  @Put('order')
  @HttpCode(204)
  @Bind(CurrentShop(), Body({ schema: menuOrderSchema }))
  reorder(shop, { itemIds }) {
    return this.menu.reorder(shop.id, itemIds);
  }

  @Patch(':itemId')
  @Bind(CurrentShop(), IdParam('itemId'), Body({ schema: menuItemChangesSchema }))
  update(shop, itemId, changes) {
    return this.menu.update(shop.id, itemId, changes);
  }

  @Delete(':itemId')
  @HttpCode(204)
  @Bind(CurrentShop(), IdParam('itemId'))
  remove(shop, itemId) {
    return this.menu.remove(shop.id, itemId);
  }
}
