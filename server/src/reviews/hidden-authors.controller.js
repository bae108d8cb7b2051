import { Bind, Controller, Delete, Dependencies, Get, HttpCode } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, IdParam } from '../common/parameters.js';
import { HiddenAuthorsService } from './hidden-authors.service.js';

@Controller('hidden-authors')
@Allow('customer')
@Dependencies(HiddenAuthorsService)
export class HiddenAuthorsController {
  constructor(hiddenAuthors) {
    this.hiddenAuthors = hiddenAuthors;
  }

  @Get()
  @Bind(CurrentUserId())
  findAll(readerId) {
    return this.hiddenAuthors.findAll(readerId);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(CurrentUserId(), IdParam('id'))
  remove(readerId, authorId) {
    return this.hiddenAuthors.remove(readerId, authorId);
  }
}
