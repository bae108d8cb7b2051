import { approvalSchema, reasonSchema, sendBackSchema, shopFilterSchema } from '@hanip/rules';
import { Bind, Body, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Cursor, IdParam } from '../../../common/parameters.js';
import { ApprovalsService } from '../../../shops/approvals.service.js';
import { ConsoleController, CurrentActor, Unrecorded } from '../console-controller.js';
import { ShopDirectory } from './shop-directory.js';

@ConsoleController('shops')
@Dependencies(ShopDirectory, ApprovalsService)
export class ConsoleShopsController {
  constructor(directory, approvals) {
    this.directory = directory;
    this.approvals = approvals;
  }

  @Get()
  @Bind(CurrentActor(), Query({ schema: shopFilterSchema }), Cursor())
  findPage(actor, filter, cursor) {
    return this.directory.findPage(actor, filter, cursor);
  }

  @Get('waiting')
  @Unrecorded()
  countWaiting() {
    return this.directory.countWaiting();
  }

  @Get(':id')
  @Bind(CurrentActor(), IdParam('id'))
  findOne(actor, id) {
    return this.directory.findOne(actor, id);
  }

  @Post(':id/approve')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: approvalSchema }))
  async approve(actor, id, form) {
    await this.approvals.decide(actor, [id], { ...form, status: 'approved' });
  }

  @Post(':id/send-back')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: sendBackSchema }))
  async sendBack(actor, id, form) {
    await this.approvals.decide(actor, [id], { ...form, status: 'sentBack' });
  }

  @Post(':id/suspend')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  async suspend(actor, id, form) {
    await this.approvals.decide(actor, [id], { ...form, status: 'suspended' });
  }

  @Post(':id/close')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reasonSchema }))
  async close(actor, id, form) {
    await this.approvals.decide(actor, [id], { ...form, status: 'closed' });
  }

  @Post(':id/photos/:key/remove')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), IdParam('key'), Body({ schema: reasonSchema }))
  removePhoto(actor, id, key, { reason }) {
    return this.approvals.removePhoto(actor, id, key, reason);
  }
}
