import { DEFAULT_LANGUAGE, idField, LANGUAGES } from '@hanip/rules';
import { createParamDecorator, Query } from '@nestjs/common';
import { cursorSchema } from '../database/pages.js';
import { notFound } from './errors.js';

function fromRequest(read) {
  return createParamDecorator((name, context) => read(context.switchToHttp().getRequest(), name));
}

function readId(request, name) {
  const { data: id } = idField.safeParse(request.params[name]);
  if (!id) throw notFound();
  return id;
}

export const IdParam = fromRequest(readId);
export const CurrentSignIn = fromRequest((request) => request.signIn);
export const CurrentUserId = fromRequest((request) => request.signIn.userId);

// The condition that finds the route's shop only if it is the caller's.
export const OwnShop = fromRequest((request) => ({
  id: readId(request, 'id'),
  ownerId: request.signIn.userId,
}));

export const Language = fromRequest(
  (request) => request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE,
);

export const Cursor = () => Query('cursor', { schema: cursorSchema });
