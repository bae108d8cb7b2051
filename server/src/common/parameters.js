import { DEFAULT_LANGUAGE, idField, LANGUAGES } from '@hanip/rules';
import { createParamDecorator, Query } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { cursorSchema } from '../database/pages.js';
import { notFound } from './errors.js';

function fromRequest(read) {
  return createParamDecorator((name, context) => read(context.switchToHttp().getRequest(), name));
}

export function readId(request, name) {
  const { data: id } = idField.safeParse(request.params[name]);
  if (!id) throw notFound();
  return id;
}

export const IdParam = fromRequest(readId);
export const CurrentSignIn = fromRequest((request) => request.signIn);
export const CurrentUserId = fromRequest((request) => request.signIn.userId);
export const CurrentShop = fromRequest((request) => request.shop);

// For rate limits. One subscriber is given a whole IPv6 /64, so that counts as one address.
export const CallerIp = fromRequest(({ ip }) => {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
});

export function readLanguage(request) {
  return request.acceptsLanguages(LANGUAGES) || DEFAULT_LANGUAGE;
}

export const Language = fromRequest(readLanguage);

export const Cursor = () => Query('cursor', { schema: cursorSchema });
