import { expect } from 'vitest';

export const anId = expect.stringMatching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const aTime = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);

export function expectReply({ status, body }, expectedStatus, expectedBody = {}) {
  expect({ status, body }).toEqual({ status: expectedStatus, body: expectedBody });
}

export function expectRefusal(reply, status, code, details) {
  expectReply(reply, status, { code, message: expect.any(String), ...details });
}
