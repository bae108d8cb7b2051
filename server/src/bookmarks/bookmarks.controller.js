import { bookmarkSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId } from '../common/parameters.js';
import { BookmarksService } from './bookmarks.service.js';

@Controller('bookmarks')
@Allow('customer')
@Dependencies(BookmarksService)
export class BookmarksController {
  constructor(bookmarks) {
    this.bookmarks = bookmarks;
  }

  @Get()
  @Bind(CurrentUserId())
  findAll(userId) {
    return this.bookmarks.findAll(userId);
  }

  @Post()
  @HttpCode(204)
  @Bind(CurrentUserId(), Body({ schema: bookmarkSchema }))
  create(userId, { shopId }) {
    return this.bookmarks.create(userId, shopId);
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentUserId(), Query({ schema: bookmarkSchema }))
  remove(userId, { shopId }) {
    return this.bookmarks.remove(userId, shopId);
  }
}
