import { HOUR_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource, Equal, In, IsNull, LessThan, Not, Or } from 'typeorm';
import { RateLimitsService } from '../accounts/rate-limits.service.js';
import { UsersService } from '../accounts/users.service.js';
import { invalid, notFound } from '../common/errors.js';
import { deleteReturning } from '../database/delete-returning.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { encodePhoto } from './encode-photo.js';
import { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';

const UNATTACHED_LIFETIME_MS = HOUR_MS;

@Injectable()
@Dependencies(DataSource, PhotoFiles, UsersService, RateLimitsService, JobSender, JobRunner)
export class PhotosService {
  constructor(database, files, users, rateLimits, jobs, jobRunner) {
    this.database = database;
    this.files = files;
    this.users = users;
    this.rateLimits = rateLimits;
    this.jobs = jobs;

    jobRunner.onJob(QUEUES.removePhotoFiles, ({ keys }) => files.remove(keys));
    jobRunner.everyMinute(QUEUES.sweepPhotos, () => this.discardOrphans());
  }

  async upload(uploaderId, file) {
    if (!file) throw invalid({ file: 'required' });
    await this.rateLimits.spend({ uploadsPerAccount: uploaderId });
    const images = await encodePhoto(file.buffer);

    // The row comes first, so that no crash can leave a file that the sweep doesn't know of.
    const { key } = await this.database.transaction(async (manager) => {
      await this.users.lock(manager, uploaderId);
      return manager.save(Photo, { uploaderId });
    });
    try {
      await this.files.write(key, images);
    } catch (error) {
      await this.discardUnattached({ key });
      await this.rateLimits.refund({ uploadsPerAccount: uploaderId });
      throw error;
    }

    const wasAccountDeletedMeanwhile = !(await this.exists(key));
    if (wasAccountDeletedMeanwhile) await this.files.remove([key]);
    return { key };
  }

  exists(key) {
    return this.database.manager.existsBy(Photo, { key });
  }

  async read(key, size) {
    if (!(await this.exists(key))) throw notFound();
    return this.files.read(key, size);
  }

  // Makes these the only photos of a holder: a shop, a menu item or a review.
  async attach(manager, { holderId, uploaderId, keys }) {
    const attachable = { key: In(keys), uploaderId, holderId: Or(IsNull(), Equal(holderId)) };
    const { affected } = await manager.update(Photo, attachable, { holderId });
    if (affected !== keys.length) throw invalid({ photoKeys: 'unknownPhoto' });

    await this.discard(manager, { holderId, key: Not(In(keys)) });
  }

  async discard(manager, where) {
    const keys = await deleteReturning(manager, Photo, where, 'key');
    if (keys.length > 0) await this.jobs.send(manager, QUEUES.removePhotoFiles, { keys });
  }

  discardUnattached(where) {
    return this.database.transaction((manager) =>
      this.discard(manager, { ...where, holderId: IsNull() }),
    );
  }

  discardOrphans() {
    const createdAt = LessThan(timeAfter(new Date(), -UNATTACHED_LIFETIME_MS));
    return this.discardUnattached({ createdAt });
  }
}
