import { rm } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '@hanip/rules';
import { Dependencies, Injectable } from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import multer from 'multer';
import { catchError, lastValueFrom, of } from 'rxjs';
import { RateLimitsService } from '../common/rate-limits.service.js';
import { PhotoFiles } from './photo-files.js';

// Counts an upload before any of it is read, so that one which never finishes counts too.
@Injectable()
@Dependencies(RateLimitsService)
class CountUpload {
  constructor(rateLimits) {
    this.rateLimits = rateLimits;
  }

  async intercept(context, next) {
    const { userId, role } = context.switchToHttp().getRequest().signIn;
    const limit = role === 'owner' ? { uploadsPerOwner: userId } : { uploadsPerCustomer: userId };
    await this.rateLimits.consume(limit);
    return next.handle().pipe(
      catchError(async (error) => {
        if (error.code === 'UNAVAILABLE') await this.rateLimits.refund(limit);
        throw error;
      }),
    );
  }
}

// Names the folder that the file is received into, and deletes the file before the reply.
@Injectable()
@Dependencies(PhotoFiles)
class UseIncomingFolder {
  constructor(files) {
    this.files = files;
  }

  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    try {
      request.incomingFolder = await this.files.prepareIncomingFolder();
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      throw ['open', 'write'].includes(error.syscall) ? this.files.folderFailure(error) : error;
    } finally {
      if (request.file?.path) await rm(request.file.path, { force: true });
    }
  }
}

// To disk, so that uploads which are slow, or are waiting to be encoded, hold no memory.
const ReceiveFile = FileInterceptor('file', {
  storage: multer.diskStorage({
    destination: (request, file, done) => done(null, request.incomingFolder),
  }),
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 1000 },
});

// An upload passes them in this order.
export const UPLOAD_INTERCEPTORS = [CountUpload, UseIncomingFolder, ReceiveFile];
