import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import helmet from 'helmet';
import { randomSecret } from '../common/random.js';

const WEB_FOLDER = path.join(import.meta.dirname, '../../../web');

// Mantine writes its theme into <style> tags, which the page's nonce lets through.
const strictPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'", (request, response) => `'nonce-${response.locals.nonce}'`],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'"],
    connectSrc: ["'self'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
});

function chooseNonce(request, response, next) {
  response.locals.nonce = randomSecret(16);
  next();
}

// Serves the build of one of the web project's entries, such as 'owner-center'.
export function webEntry(name) {
  const buildFolder = path.join(WEB_FOLDER, name, 'dist');

  async function sendPage(request, response) {
    const page = await readFile(path.join(buildFolder, 'index.html'), 'utf8');
    response.send(page.replaceAll('CSP_NONCE', response.locals.nonce));
  }

  // Vite names each asset after its content, so it can be kept for good.
  const assets = express.static(path.join(buildFolder, 'assets'), {
    fallthrough: false,
    setHeaders: (response) => response.set('Cache-Control', 'public, max-age=31536000, immutable'),
  });

  return express
    .Router()
    .use('/assets', assets)
    .get('/{*page}', chooseNonce, strictPolicy, sendPage);
}
