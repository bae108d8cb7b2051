import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { MAX_REGION_FILE_MEGABYTES } from '@hanip/rules';
import {
  applyDecorators,
  HttpCode,
  PayloadTooLargeException,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import pLimit from 'p-limit';
import { lastValueFrom, of } from 'rxjs';
import { AppError, invalid } from '../../../common/errors.js';

const PROCESS_FILE = new URL('./region-file-process.js', import.meta.url);
const PROCESS_OPTIONS = { execArgv: ['--max-old-space-size=2048', '--enable-source-maps'] };
const oneAtATime = pLimit(1);

const ReceiveFile = FileInterceptor('file', {
  dest: tmpdir(),
  limits: {
    fileSize: MAX_REGION_FILE_MEGABYTES * 1_000_000,
    files: 1,
    fields: 20,
    fieldSize: 10_000,
  },
});

// Words the refusal of a large file, and deletes the file before the reply.
class FinishUpload {
  async intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    try {
      return of(await lastValueFrom(next.handle()));
    } catch (error) {
      if (!(error instanceof PayloadTooLargeException)) throw error;
      throw new AppError('TOO_LARGE', `The limit is ${MAX_REGION_FILE_MEGABYTES} MB.`);
    } finally {
      if (request.file?.path) await rm(request.file.path, { force: true });
    }
  }
}

export function TakesRegionFile() {
  return applyDecorators(HttpCode(200), UseInterceptors(FinishUpload, ReceiveFile));
}

// Parsing a large file blocks for seconds and needs more than the server's heap, so each step runs
// in a process of its own, as a command does.
export async function runOnRegionFile(step, upload, form, actor) {
  if (!upload) throw invalid({ file: 'required' });

  const task = { ...form, step, file: upload.path, who: actor?.who };
  const { result, hasRecorded, refusal } = await oneAtATime(() => runProcess(task));
  if (refusal) throw new AppError(refusal.code, refusal.message, refusal.details);
  if (hasRecorded) actor.hasRecorded = true;
  return result;
}

async function runProcess(task) {
  const child = fork(PROCESS_FILE, PROCESS_OPTIONS);
  let outcome;
  child.on('message', (message) => (outcome = message));
  child.send(task);

  const [exitCode, signal] = await once(child, 'close');
  if (!outcome) throw new Error(`The region file's process ended with ${signal ?? exitCode}.`);
  if (outcome.stack) throw new Error(outcome.stack);
  return outcome;
}
