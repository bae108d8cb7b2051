import { Controller, Get } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import request from 'supertest';
import { expect, onTestFinished, test } from 'vitest';

const BUILD = new URL('../../dist', import.meta.url);
const { AuthGuard } = await import(`${BUILD}/accounts/auth.guard.js`);
const { ErrorFilter } = await import(`${BUILD}/http/error.filter.js`);

// The real server has no such route, so its guard is put in front of this one.
class UnmarkedController {
  read() {
    return 'a secret';
  }
}
const { prototype } = UnmarkedController;
Controller('unmarked')(UnmarkedController);
Get()(prototype, 'read', Object.getOwnPropertyDescriptor(prototype, 'read'));

test.each([
  ['a guest', null],
  ['a customer', { role: 'customer' }],
  ['an owner', { role: 'owner' }],
])('a route with no @Allow refuses %s', async (_, signIn) => {
  const module = { module: class UnmarkedModule {}, controllers: [UnmarkedController] };
  const app = await NestFactory.create(module, { logger: false });
  app.useGlobalGuards(new AuthGuard(new Reflector(), { findByToken: () => signIn }));
  app.useGlobalFilters(new ErrorFilter());
  await app.listen(0, '127.0.0.1');
  onTestFinished(() => app.close());

  const reply = await request(app.getHttpServer()).get('/unmarked').auth('x', { type: 'bearer' });

  expect([reply.status, reply.body.code]).toEqual([403, 'FORBIDDEN']);
});
