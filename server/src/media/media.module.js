import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MediaController } from './media.controller.js';
import { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';
import { PhotosService } from './photos.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Photo])],
  controllers: [MediaController],
  providers: [PhotoFiles, PhotosService],
  exports: [PhotoFiles, PhotosService],
})
export class MediaModule {}
