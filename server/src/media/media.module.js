import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { MediaController } from './media.controller.js';
import { PhotoFiles } from './photo-files.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [AccountsModule],
  controllers: [MediaController],
  providers: [PhotoFiles, PhotosService],
  exports: [PhotosService],
})
export class MediaModule {}
