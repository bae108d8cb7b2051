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
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { PhotosService } from './photos.service.js';
import { UPLOAD_INTERCEPTORS } from './upload.interceptors.js';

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
  @UseInterceptors(...UPLOAD_INTERCEPTORS)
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
