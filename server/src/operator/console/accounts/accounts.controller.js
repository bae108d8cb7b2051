import { accountFilterSchema, reasonSchema } from '@hanip/rules';
import {
  Bind,
  Body,
  Dependencies,
  Get,
  HttpCode,
  Post,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { Cursor, IdParam } from '../../../common/parameters.js';
import { ConsoleController, CurrentActor } from '../console-controller.js';
import { AccountDecisions } from './account-decisions.js';
import { AccountDirectory } from './account-directory.js';

@ConsoleController('accounts')
@Dependencies(AccountDirectory, AccountDecisions)
export class ConsoleAccountsController {
  constructor(directory, decisions) {
    this.directory = directory;
    this.decisions = decisions;
  }

  @Get()
  @Bind(CurrentActor(), Query({ schema: accountFilterSchema }), Cursor())
  findPage(actor, filter, cursor) {
    return this.directory.findPage(actor, filter, cursor);
  }

  @Get(':id')
  @Bind(CurrentActor(), IdParam('id'))
  findOne(actor, id) {
    return this.directory.findOne(actor, id);
  }

  @Get(':id/visits')
  @Bind(CurrentActor(), IdParam('id'), Cursor())
  findVisits(actor, id, cursor) {
    return this.directory.findVisits(actor, id, cursor);
  }

  @Get(':id/reviews')
  @Bind(CurrentActor(), IdParam('id'), Cursor())
  findReviews(actor, id, cursor) {
    return this.directory.findReviews(actor, id, cursor);
  }

  @Get(':id/shops')
  @Bind(CurrentActor(), IdParam('id'), Cursor())
  findShops(actor, id, cursor) {
    return this.directory.findShops(actor, id, cursor);
  }

  @Get(':id/export')
  @Bind(CurrentActor(), IdParam('id'))
  async export(actor, id) {
    const json = JSON.stringify(await this.directory.export(actor, id), null, 2);
    return new StreamableFile(Buffer.from(json), {
      type: 'application/json; charset=utf-8',
      disposition: `attachment; filename="hanip-${id}.json"`,
    });
  }

  @Post(':id/ban')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  ban(actor, id, { reason }) {
    return this.decisions.ban(actor, id, reason);
  }

  @Post(':id/lift')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  lift(actor, id, { reason }) {
    return this.decisions.lift(actor, id, reason);
  }

  @Post(':id/delete')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  delete(actor, id, { reason }) {
    return this.decisions.delete(actor, id, reason);
  }
}
