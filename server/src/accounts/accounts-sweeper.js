import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { CodesService } from './codes.service.js';
import { SignInsService } from './sign-ins.service.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';

@Injectable()
@Dependencies(JobRunner, SignInsService, CodesService, SignUpBlocksService, RateLimitsService)
export class AccountsSweeper {
  constructor(jobRunner, signIns, codes, signUpBlocks, rateLimits) {
    this.jobRunner = jobRunner;
    this.signIns = signIns;
    this.codes = codes;
    this.signUpBlocks = signUpBlocks;
    this.rateLimits = rateLimits;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepAccounts, async () => {
      await this.signIns.endExpired();
      await this.codes.deleteExpired();
      await this.signUpBlocks.deleteExpired();
      await this.rateLimits.deleteExpired();
    });
  }
}
