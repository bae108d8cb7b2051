import { once } from 'node:events';
import path from 'node:path';
import express from 'express';

export const DEV_FOLDER = path.join(import.meta.dirname, '../../../../dev');

export async function servePreview() {
  const server = express()
    .use(express.static(path.join(DEV_FOLDER, 'dist')))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}
