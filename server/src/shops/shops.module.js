import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MediaModule } from '../media/media.module.js';
import { RegionsModule } from '../regions/regions.module.js';
import { MenuController } from './menu.controller.js';
import { MenuService } from './menu.service.js';
import { QrController } from './qr.controller.js';
import { QrService } from './qr.service.js';
import { ShopsService } from './shops.service.js';

@Module({
  imports: [AccountsModule, MediaModule, RegionsModule],
  controllers: [MenuController, QrController],
  providers: [MenuService, QrService, ShopsService],
  exports: [MenuService, ShopsService],
})
export class ShopsModule {}
