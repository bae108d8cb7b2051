import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Bookmark } from '../bookmarks/bookmark.entity.js';
import { Offer } from '../offers/offer.entity.js';
import { AlertDispatcher } from './alert-dispatcher.js';
import { PushRelay } from './push-relay.js';
import { PushToken } from './push-token.entity.js';
import { PushTokensController } from './push-tokens.controller.js';
import { PushTokensService } from './push-tokens.service.js';
import { SentAlertsService } from './sent-alerts.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Bookmark, Offer, PushToken])],
  controllers: [PushTokensController],
  providers: [AlertDispatcher, PushRelay, PushTokensService, SentAlertsService],
})
export class AlertsModule {}
