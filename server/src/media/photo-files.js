import { access, constants, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable, Logger } from '@nestjs/common';
import { AppError, notFound, unavailable } from '../common/errors.js';
import { SETTINGS } from '../settings/settings.module.js';

const SIZES = ['full', 'thumb'];

@Injectable()
@Dependencies(SETTINGS)
export class PhotoFiles {
  logger = new Logger('Photos');

  constructor(settings) {
    this.folder = path.resolve(settings.MEDIA_DIR);
    // Holds each upload as it was sent, until its call is answered.
    this.incomingFolder = path.join(this.folder, 'incoming');
  }

  async prepareFolder() {
    try {
      await mkdir(this.folder, { recursive: true });
      await access(this.folder, constants.W_OK);
    } catch (error) {
      throw new AppError(
        'BAD_SETTING',
        `MEDIA_DIR must be a folder that can be written: ${error.message}`,
      );
    }
  }

  async prepareIncomingFolder() {
    await mkdir(this.incomingFolder, { recursive: true }).catch((error) => {
      throw this.folderFailure(error);
    });
    return this.incomingFolder;
  }

  // Only a crash leaves an upload behind.
  async removeIncomingBefore(cutoff) {
    for (const name of await readdir(await this.prepareIncomingFolder())) {
      const file = path.join(this.incomingFolder, name);
      // Its call may have been answered since the folder was listed.
      const stats = await stat(file).catch(() => null);
      if (stats && stats.mtime < cutoff) await rm(file, { force: true });
    }
  }

  async write(key, images) {
    try {
      for (const size of SIZES) {
        const file = this.pathOf(key, size);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, images[size], { flush: true });
      }
    } catch (error) {
      throw this.folderFailure(error);
    }
  }

  read(key, size) {
    return readFile(this.pathOf(key, size)).catch((error) => {
      throw error.code === 'ENOENT' ? notFound() : this.folderFailure(error);
    });
  }

  async remove(keys) {
    for (const key of keys) {
      await Promise.all(SIZES.map((size) => rm(this.pathOf(key, size), { force: true })));
    }
  }

  // Spread over 256 subfolders, so that none grows huge.
  pathOf(key, size) {
    return path.join(this.folder, key.slice(0, 2), `${key}.${size}.jpg`);
  }

  folderFailure(error) {
    this.logger.error(`MEDIA_DIR failed at ${error.syscall}: ${error.code}`);
    return unavailable("Photos can't be stored or read right now.");
  }
}
