import { problemAnswerSchema, problemFilterSchema } from '@hanip/rules';
import { Bind, Body, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Cursor, IdParam } from '../../common/parameters.js';
import { AnswersService } from '../../problems/answers.service.js';
import { ConsoleController, CurrentActor, Unrecorded } from './console-controller.js';

@ConsoleController('problems')
@Dependencies(AnswersService)
export class ConsoleProblemsController {
  constructor(answers) {
    this.answers = answers;
  }

  @Get()
  @Bind(CurrentActor(), Query({ schema: problemFilterSchema }), Cursor())
  findPage(actor, filter, cursor) {
    return this.answers.findPage(actor, filter, cursor);
  }

  @Get('waiting')
  @Unrecorded()
  countWaiting() {
    return this.answers.countWaiting();
  }

  @Get(':id')
  @Bind(CurrentActor(), IdParam('id'))
  findOne(actor, id) {
    return this.answers.findOne(actor, id);
  }

  @Post(':id/answer')
  @HttpCode(204)
  @Bind(CurrentActor(), IdParam('id'), Body({ schema: problemAnswerSchema }))
  answer(actor, id, { answer }) {
    return this.answers.answer(actor, id, answer);
  }
}
