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
  list(userId) {
    return this.bookmarks.list(userId);
  }

  @Post()
  @HttpCode(204)
  @Bind(CurrentUserId(), Body({ schema: bookmarkSchema }))
  add(userId, { shopId }) {
    return this.bookmarks.add(userId, shopId);
  }

  @Delete()
  @HttpCode(204)
  @Bind(CurrentUserId(), Query({ schema: bookmarkSchema }))
  remove(userId, { shopId }) {
    return this.bookmarks.remove(userId, shopId);
  }
}
