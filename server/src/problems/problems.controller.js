import { newProblemSchema } from '@hanip/rules';
import { Bind, Body, Controller, Dependencies, Get, Post } from '@nestjs/common';
import { Allow } from '../common/access.js';
import { CurrentUserId, Cursor } from '../common/parameters.js';
import { ProblemsService } from './problems.service.js';

@Controller('problems')
@Allow('customer')
@Dependencies(ProblemsService)
export class ProblemsController {
  constructor(problems) {
    this.problems = problems;
  }

  @Post()
  @Bind(CurrentUserId(), Body({ schema: newProblemSchema }))
  create(userId, form) {
    return this.problems.create(userId, form);
  }

  @Get()
  @Bind(CurrentUserId(), Cursor())
  findPage(userId, cursor) {
    return this.problems.findPage(userId, cursor);
  }
}
