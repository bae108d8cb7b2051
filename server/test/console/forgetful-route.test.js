import { Get } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import request from 'supertest';
import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';

const BUILD = new URL('../../dist', import.meta.url);
const { UsersService } = await import(`${BUILD}/accounts/users.service.js`);
const { ConsoleController } = await import(`${BUILD}/operator/console/console-controller.js`);

// The real server has no such route.
class ForgetfulController {
  read() {
    this.wasCalled = true;
    return 'customer@example.com';
  }
}
const { prototype } = ForgetfulController;
ConsoleController('forgetful')(ForgetfulController);
Get()(prototype, 'read', Object.getOwnPropertyDescriptor(prototype, 'read'));

test('the reply of a console route that records nothing is withheld', async () => {
  const providers = [
    { provide: DataSource, useValue: {} },
    { provide: UsersService, useValue: { findProfile: () => ({ email: 'operator@example.com' }) } },
  ];
  const module = {
    module: class ForgetfulModule {},
    controllers: [ForgetfulController],
    providers,
  };
  const app = await NestFactory.create(module, { logger: false });
  app.use((call, response, next) => {
    call.signIn = { role: 'operator' };
    next();
  });
  await app.listen(0, '127.0.0.1');
  onTestFinished(() => app.close());

  const reply = await request(app.getHttpServer()).get('/operator/forgetful');

  expect(app.get(ForgetfulController).wasCalled).toBe(true);
  expect(reply.status).toBe(500);
  expect(reply.text).not.toContain('customer@example.com');
});
