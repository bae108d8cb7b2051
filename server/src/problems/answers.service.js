import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, IsNull, Not } from 'typeorm';
import { AppError, notFound } from '../common/errors.js';
import { readPage } from '../database/pages.js';
import { presentProblem, presentProblemDetail } from './present-problem.js';
import { Problem } from './problem.entity.js';

const STATES = { open: { answer: IsNull() }, answered: { answer: Not(IsNull()) } };

// The problems that customers report, as the operator reads and answers them.
@Injectable()
@Dependencies(DataSource, getRepositoryToken(Problem))
export class AnswersService {
  constructor(database, problems) {
    this.database = database;
    this.problems = problems;
  }

  async countWaiting() {
    return { count: await this.problems.countBy(STATES.open) };
  }

  async findPage(actor, { state, shopId }, cursor) {
    const query = this.problems
      .createQueryBuilder('problem')
      .innerJoinAndSelect('problem.shop', 'shop');
    if (state !== 'all') query.andWhere(STATES[state]);
    if (shopId) query.andWhere({ shopId });

    const page = await readPage(query, {
      newestBy: 'createdAt',
      oldestFirst: state === 'open',
      cursor,
      present: presentProblem,
    });
    const details = { ids: page.items.map(({ id }) => id) };
    await actor.recordView({ action: 'problem.listed', details });
    return page;
  }

  async findOne(actor, id) {
    const problem = await getProblem(this.problems.manager, id);
    await actor.recordView(entryOf('problem.viewed', problem));
    return presentProblemDetail(problem);
  }

  answer(actor, id, answer) {
    return this.database.transaction(async (manager) => {
      const problem = await getProblem(manager, id);
      const changes = { answer, answeredAt: new Date() };
      const { affected } = await manager.update(Problem, { id, ...STATES.open }, changes);
      if (affected === 0) throw new AppError('ALREADY_ANSWERED', 'This report has an answer.');
      await actor.recordChange(manager, entryOf('problem.answered', problem));
    });
  }
}

async function getProblem(manager, id) {
  const relations = { shop: true, user: true, visit: true };
  const problem = await manager.findOne(Problem, { where: { id }, relations });
  if (!problem) throw notFound();
  return problem;
}

function entryOf(action, { id, shop }) {
  return { action, subjectId: id, subjectName: shop.name };
}
