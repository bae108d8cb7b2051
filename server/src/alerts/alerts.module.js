import { Module } from '@nestjs/common';
import { AlertDispatcher } from './alert-dispatcher.js';
import { PushRelay } from './push-relay.js';
import { PushTokensController } from './push-tokens.controller.js';
import { PushTokensService } from './push-tokens.service.js';
import { SentAlertsService } from './sent-alerts.service.js';

@Module({
  controllers: [PushTokensController],
  providers: [AlertDispatcher, PushRelay, PushTokensService, SentAlertsService],
})
export class AlertsModule {}
