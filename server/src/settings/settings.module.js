import { Global, Module } from '@nestjs/common';
import { readSettings } from './read-settings.js';

export const SETTINGS = Symbol('settings');

@Global()
@Module({
  providers: [{ provide: SETTINGS, useFactory: readSettings }],
  exports: [SETTINGS],
})
export class SettingsModule {}
