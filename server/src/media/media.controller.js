import { MAX_PHOTO_BYTES } from '@hanip/rules';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Post,
  Res,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { PhotosService } from './photos.service.js';

const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1000 };

const PHOTO_HEADERS = {
  'Content-Type': 'image/jpeg',
  // Private, so that no shared cache goes on serving a deleted photo.
  'Cache-Control': 'private, max-age=31536000, immutable',
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

@Controller('media')
@Dependencies(PhotosService)
export class MediaController {
  constructor(photos) {
    this.photos = photos;
  }

  @Post()
  @Allow('customer', 'owner')
  @UseInterceptors(FileInterceptor('file', { limits: UPLOAD_LIMITS }))
  @Bind(CurrentUserId(), UploadedFile())
  upload(userId, file) {
    return this.photos.upload(userId, file);
  }

  @Get(':key')
  @Allow('anyone')
  @Bind(IdParam('key'), Res())
  async full(key, response) {
    sendPhoto(response, await this.photos.read(key, 'full'));
  }

  @Get(':key/thumb')
  @Allow('anyone')
  @Bind(IdParam('key'), Res())
  async thumb(key, response) {
    sendPhoto(response, await this.photos.read(key, 'thumb'));
  }
}

function sendPhoto(response, jpeg) {
  response.set(PHOTO_HEADERS).send(jpeg);
}
