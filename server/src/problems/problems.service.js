import {
  DAY_MS,
  MAX_PROBLEMS_PER_DAY,
  PROBLEM_KEPT_YEARS,
  secondsUntil,
  timeAfter,
} from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, MoreThan } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { lockUser } from '../database/locks.js';
import { olderThan } from '../database/older-than.js';
import { readPage } from '../database/pages.js';
import { JobRunner } from '../jobs/job-runner.js';
import { QUEUES } from '../jobs/queues.js';
import { Shop } from '../shops/shop.entity.js';
import { Visit } from '../visits/visit.entity.js';
import { presentProblem } from './present-problem.js';
import { Problem } from './problem.entity.js';

// The problems that customers report, from their side.
@Injectable()
@Dependencies(DataSource, getRepositoryToken(Problem), JobRunner)
export class ProblemsService {
  constructor(database, problems, jobRunner) {
    this.database = database;
    this.problems = problems;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.everyMinute(QUEUES.sweepProblems, () => this.deleteExpired());
  }

  create(userId, { shopId, visitId = null, kind, text = null }) {
    const report = { shopId, visitId, kind, text };

    return this.database.transaction(async (manager) => {
      await lockUser(manager, userId);
      const shop = await manager.findOneBy(Shop, { id: shopId, wasApproved: true });
      if (!shop) throw notFound();
      if (visitId && !(await manager.existsBy(Visit, { id: visitId, userId, shopId }))) {
        throw notFound('You have no such visit to this shop.');
      }

      const recent = await manager.find(Problem, {
        where: { userId, createdAt: MoreThan(timeAfter(new Date(), -DAY_MS)) },
        order: { createdAt: 'ASC' },
      });
      // The same report again is a double tap, or a retry after a lost reply.
      const repeated = recent.find((earlier) =>
        Object.keys(report).every((field) => earlier[field] === report[field]),
      );
      if (repeated) return presentProblem({ ...repeated, shop });
      if (recent.length >= MAX_PROBLEMS_PER_DAY) throw dailyLimitReached(recent[0]);

      const problem = await manager.save(Problem, { ...report, userId });
      return presentProblem({ ...problem, shop });
    });
  }

  findPage(userId, cursor) {
    const query = this.problems
      .createQueryBuilder('problem')
      .innerJoinAndSelect('problem.shop', 'shop')
      .where({ userId });
    return readPage(query, { newestBy: 'createdAt', cursor, present: presentProblem });
  }

  async deleteExpired() {
    await this.problems.delete({ createdAt: olderThan(`${PROBLEM_KEPT_YEARS} years`) });
  }
}

function dailyLimitReached(oldestOfDay) {
  return new AppError('RATE_LIMITED', `The limit is ${MAX_PROBLEMS_PER_DAY} reports a day.`, {
    retryAfterSeconds: Math.max(1, secondsUntil(timeAfter(oldestOfDay.createdAt, DAY_MS))),
    reason: 'dailyProblems',
  });
}
