import { activityFilterSchema } from '@hanip/rules';
import { Bind, Dependencies, Get, Query } from '@nestjs/common';
import { ActivityService } from '../../activity/activity.service.js';
import { Cursor } from '../../common/parameters.js';
import { ConsoleController, Unrecorded } from './console-controller.js';

@ConsoleController('activity')
@Dependencies(ActivityService)
export class ActivityController {
  constructor(activity) {
    this.activity = activity;
  }

  @Get()
  @Unrecorded()
  @Bind(Query({ schema: activityFilterSchema }), Cursor())
  findPage(filter, cursor) {
    return this.activity.findPage(filter, cursor);
  }
}
