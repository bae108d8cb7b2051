import { Global, Module } from '@nestjs/common';
import { KeyedHasher } from './keyed-hasher.js';
import { RateLimitsService } from './rate-limits.service.js';

@Global()
@Module({
  providers: [KeyedHasher, RateLimitsService],
  exports: [KeyedHasher, RateLimitsService],
})
export class CommonModule {}
