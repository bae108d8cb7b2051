import { menuItemChangesSchema, newMenuItemSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { IdParam, OwnShop } from '../common/parameters.js';
import { MenuService } from './menu.service.js';

@Controller('owner/shops/:id/menu')
@Allow('owner')
@Dependencies(MenuService)
export class MenuController {
  constructor(menu) {
    this.menu = menu;
  }

  @Post()
  @Bind(OwnShop(), Body({ schema: newMenuItemSchema }))
  add(ownShop, form) {
    return this.menu.add(ownShop, form);
  }

  @Patch(':itemId')
  @Bind(OwnShop(), IdParam('itemId'), Body({ schema: menuItemChangesSchema }))
  edit(ownShop, itemId, changes) {
    return this.menu.edit(ownShop, itemId, changes);
  }

  @Delete(':itemId')
  @HttpCode(204)
  @Bind(OwnShop(), IdParam('itemId'))
  remove(ownShop, itemId) {
    return this.menu.remove(ownShop, itemId);
  }
}
