import { Dependencies, Injectable } from '@nestjs/common';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { CodesService } from './codes.service.js';
import { RateLimitsService } from './rate-limits.service.js';
import { SignInsService } from './sign-ins.service.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';

@Injectable()
@Dependencies(JobRunner, SignInsService, CodesService, SignUpBlocksService, RateLimitsService)
export class AccountsSweeper {
  constructor(jobRunner, signIns, codes, signUpBlocks, rateLimits) {
    jobRunner.everyMinute(QUEUES.sweepAccounts, async () => {
      await signIns.endExpired();
      await codes.deleteExpired();
      await signUpBlocks.deleteExpired();
      await rateLimits.deleteExpired();
    });
  }
}
