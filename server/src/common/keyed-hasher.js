import { createHmac } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { SETTINGS } from '../settings/settings.module.js';

// Codes and phone numbers are few enough to try them all, so a plain hash would not hide them.
@Injectable()
@Dependencies(SETTINGS)
export class KeyedHasher {
  constructor(settings) {
    this.secret = settings.APP_SECRET;
  }

  hash(...parts) {
    return createHmac('sha256', this.secret).update(JSON.stringify(parts)).digest('hex');
  }
}
