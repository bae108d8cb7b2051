import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { BansService } from './bans.service.js';
import { CodesService } from './codes.service.js';
import { SignInsService } from './sign-ins.service.js';
import { SignUpBlocksService } from './sign-up-blocks.service.js';

@Injectable()
@Dependencies(
  JobRunner,
  SignInsService,
  CodesService,
  SignUpBlocksService,
  BansService,
  RateLimitsService,
)
export class AccountsSweeper {
  constructor(jobRunner, signIns, codes, signUpBlocks, bans, rateLimits) {
    this.jobRunner = jobRunner;
    this.signIns = signIns;
    this.codes = codes;
    this.signUpBlocks = signUpBlocks;
    this.bans = bans;
    this.rateLimits = rateLimits;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepAccounts, async () => {
      await this.signIns.endExpired();
      await this.codes.deleteExpired();
      await this.signUpBlocks.deleteExpired();
      await this.bans.deleteExpired();
      await this.rateLimits.deleteExpired();
    });
  }
}
