import {
  agreementsSchema,
  emailStartSchema,
  loginSchema,
  phoneStartSchema,
  phoneVerifySchema,
  profileSchema,
  pushTokenSchema,
  resetSchema,
  signUpSchema,
} from '@hanip/rules';
import { Router } from 'express';
import { pageOf } from '../queries.js';
import { parse, refuse, unauthorized } from '../refusals.js';
import { userReply } from '../replies.js';

function mailboxOf(email) {
  return email?.replace(/\+.*@/, '@').replace(/@hanmail\.net$/, '@daum.net');
}

export function signInRoutes(records) {
  const router = Router();
  const userWithEmail = (email) => records.users.find((user) => user.email === email);
  const addNewcomer = (fields) => records.addUser({ ...fields, hasAgreed: false });

  function refuseIfBanned(person) {
    const addressOf = ({ email, phone }) => mailboxOf(email) ?? phone;
    const isBanned = records.bannedUsers.some((user) => addressOf(user) === addressOf(person));
    if (isBanned) refuse(403, 'BANNED', { contactEmail: records.contact.email });
  }

  function signIn(user) {
    refuseIfBanned(user);
    return { token: records.signIn(user), user: userReply(user) };
  }

  function spendCode(address, purpose, code) {
    const sent = records.codes.get(address);
    if (sent?.purpose !== purpose) unauthorized();
    if (sent.code !== code) sent.triesLeft -= 1;
    if (sent.triesLeft <= 0) refuse(401, 'UNAUTHORIZED', { fields: { code: 'spentCode' } });
    if (sent.code !== code) unauthorized();
    records.codes.delete(address);
  }

  router.post('/auth/login', (request, response) => {
    const { email, password } = parse(loginSchema, request.body);
    const user = userWithEmail(email);
    if (user?.password !== password) unauthorized();
    response.json(signIn(user));
  });

  router.post('/auth/phone/start', (request, response) => {
    records.sendCode(parse(phoneStartSchema, request.body).phone, 'phone');
    response.sendStatus(204);
  });

  router.post('/auth/:purpose/start', (request, response) => {
    records.sendCode(parse(emailStartSchema, request.body).email, request.params.purpose);
    response.sendStatus(204);
  });

  router.post('/auth/signup/verify', (request, response) => {
    const { email, code, password, displayName } = parse(signUpSchema, request.body);
    spendCode(email, 'signup', code);
    refuseIfBanned({ email });
    const isTaken = records.users.some((user) => mailboxOf(user.email) === mailboxOf(email));
    if (isTaken) refuse(409, 'ACCOUNT_EXISTS');
    response.status(201).json(signIn(addNewcomer({ email, password, displayName })));
  });

  router.post('/auth/reset/verify', (request, response) => {
    const { email, code, password } = parse(resetSchema, request.body);
    spendCode(email, 'reset', code);
    const user = userWithEmail(email) ?? unauthorized();
    refuseIfBanned(user);
    user.password = password;
    records.endSignInsOf(user);
    response.json(signIn(user));
  });

  router.post('/auth/phone/verify', (request, response) => {
    const { phone, code } = parse(phoneVerifySchema, request.body);
    spendCode(phone, 'phone', code);
    const knownUser = records.users.find((user) => user.phone === phone);
    response.json(signIn(knownUser ?? addNewcomer({ phone, email: null })));
  });

  return router;
}

export function requireSignIn(records) {
  return (request, _response, next) => {
    request.token = request.get('Authorization')?.replace('Bearer ', '');
    request.user = records.signIns.get(request.token)?.user ?? unauthorized();
    next();
  };
}

export function accountRoutes(records) {
  const router = Router();

  router.post('/auth/logout', ({ token }, response) => {
    records.signIns.delete(token);
    response.sendStatus(204);
  });

  router.get('/me', ({ user }, response) => {
    response.json(userReply(user));
  });

  router.patch('/me', ({ user, body }, response) => {
    response.json(userReply(Object.assign(user, parse(profileSchema, body))));
  });

  router.post('/me/agreements', ({ user, body }, response) => {
    const { notifyEnabled, nightAlerts } = parse(agreementsSchema, body);
    response.json(userReply(Object.assign(user, { notifyEnabled, nightAlerts, hasAgreed: true })));
  });

  router.delete('/me', ({ user }, response) => {
    records.endSignInsOf(user);
    records.users = records.users.filter((other) => other !== user);
    records.reviews = records.reviews.filter((review) => review.visit.user !== user);
    response.sendStatus(204);
  });

  router.post('/location-uses', ({ user }, response) => {
    records.addLocationUse(user, 'nearby');
    response.sendStatus(204);
  });

  router.get('/location-uses', ({ user, query }, response) => {
    response.json(pageOf(user.locationUses, query.cursor));
  });

  router.put('/push-token', ({ token, body }, response) => {
    records.signIns.get(token).pushToken = parse(pushTokenSchema, body);
    response.sendStatus(204);
  });

  return router;
}
