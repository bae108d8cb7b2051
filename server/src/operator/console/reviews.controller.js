import { reviewDecisionSchema, reviewFilterSchema, reviewRestrictionSchema } from '@hanip/rules';
import { Bind, Body, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Cursor, IdParam } from '../../common/parameters.js';
import { ModerationService } from '../../reviews/moderation.service.js';
import { ReviewDirectory } from '../../reviews/review-directory.js';
import { ConsoleController, CurrentActor, Unrecorded } from './console-controller.js';

@ConsoleController('reviews')
@Dependencies(ReviewDirectory, ModerationService)
export class ConsoleReviewsController {
  constructor(directory, moderation) {
    this.directory = directory;
    this.moderation = moderation;
  }

  @Get()
  @Bind(CurrentActor(), Query({ schema: reviewFilterSchema }), Cursor())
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

  @Get(':id/photos')
  @Bind(CurrentActor(), IdParam('id'))
  readPhotos(actor, id) {
    return this.directory.readPhotos(actor, id);
  }

  @Post(':id/keep')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reviewDecisionSchema }))
  keep(actor, id, decision) {
    return this.moderation.keepReviews(actor, [id], decision);
  }

  @Post(':id/remove')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reviewRestrictionSchema }))
  remove(actor, id, decision) {
    return this.moderation.removeReviews(actor, [id], decision);
  }

  @Post(':id/remove-reply')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reviewRestrictionSchema }))
  removeReply(actor, id, decision) {
    return this.moderation.removeReplies(actor, [id], decision);
  }

  @Post(':id/hide')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reviewRestrictionSchema }))
  hide(actor, id, decision) {
    return this.moderation.hideReviews(actor, [id], decision);
  }

  @Post(':id/unhide')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: reviewDecisionSchema }))
  unhide(actor, id, decision) {
    return this.moderation.unhideReviews(actor, [id], decision);
  }
}
