import { HOUR_MS, timeAfter } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { getRepositoryToken } from '@nestjs/typeorm';
import { DataSource, Equal, In, IsNull, LessThan, Not, Or } from 'typeorm';
import { invalid, notFound } from '../common/errors.js';
import { deleteReturning } from '../database/delete-returning.js';
import { lockUser } from '../database/locks.js';
import { JobRunner } from '../jobs/job-runner.js';
import { JobSender } from '../jobs/job-sender.js';
import { QUEUES } from '../jobs/queues.js';
import { encodePhoto } from './encode-photo.js';
import { PhotoFiles } from './photo-files.js';
import { Photo } from './photo.entity.js';

const UNATTACHED_LIFETIME_MS = HOUR_MS;

@Injectable()
@Dependencies(DataSource, getRepositoryToken(Photo), PhotoFiles, JobSender, JobRunner)
export class PhotosService {
  constructor(database, photos, files, jobs, jobRunner) {
    this.database = database;
    this.photos = photos;
    this.files = files;
    this.jobs = jobs;
    this.jobRunner = jobRunner;
  }

  onModuleInit() {
    this.jobRunner.onJob(QUEUES.removePhotoFiles, ({ keys }) => this.files.remove(keys));
    this.jobRunner.everyMinute(QUEUES.sweepPhotos, () => this.discardOrphans());
  }

  async upload(uploaderId, file) {
    if (!file) throw invalid({ file: 'required' });
    const images = await encodePhoto(file.path);

    // The row is stored before the files, so discardOrphans() can find whatever a crash leaves.
    const { key } = await this.database.transaction(async (manager) => {
      await lockUser(manager, uploaderId);
      return manager.save(Photo, { uploaderId });
    });
    try {
      await this.files.write(key, images);
    } catch (error) {
      await this.discardUnattached({ key });
      throw error;
    }

    const wasAccountDeletedMeanwhile = !(await this.photos.existsBy({ key }));
    if (wasAccountDeletedMeanwhile) await this.files.remove([key]);
    return { key };
  }

  async read(key, size) {
    if (!(await this.photos.existsBy({ key, withheld: false }))) throw notFound();
    return this.files.read(key, size);
  }

  // Makes these the only photos of a holder: a shop, a menu item or a review.
  async attach(manager, { holderId, uploaderId, keys }) {
    const attachable = { key: In(keys), uploaderId, holderId: Or(IsNull(), Equal(holderId)) };
    const { affected } = await manager.update(Photo, attachable, { holderId });
    if (affected !== keys.length) throw invalid({ photoKeys: 'unknownPhoto' });

    await this.discard(manager, { holderId, key: Not(In(keys)) });
  }

  async setWithheld(manager, holderId, withheld) {
    await manager.update(Photo, { holderId }, { withheld });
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

  async discardOrphans() {
    const cutoff = timeAfter(new Date(), -UNATTACHED_LIFETIME_MS);
    await this.discardUnattached({ createdAt: LessThan(cutoff) });
    await this.files.removeIncomingBefore(cutoff);
  }
}
